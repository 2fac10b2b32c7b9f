export default {
  errors: {
    wrong_purpose: 'This file was uploaded as another kind of attachment. Please attach it again.',
    media_in_use: 'This file was already sent to another owner. Please attach it again.',
  },
};
