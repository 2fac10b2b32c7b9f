export default {
  errors: {
    upload_interrupted: 'The upload was cut short. Please send it again.',
    photo_too_detailed: 'A photo can have at most {{limit}} million pixels.',
    wrong_purpose: 'This file was uploaded as another kind of attachment. Please attach it again.',
    media_in_use: 'This file was already sent to another owner. Please attach it again.',
  },
};
