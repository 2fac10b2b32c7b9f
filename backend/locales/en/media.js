export default {
  errors: {
    document_too_large: 'A document can be at most {{limit}} MB.',
    photo_too_large: 'A photo can be at most {{limit}} MB.',
    video_too_large: 'A video can be at most {{limit}} MB.',
    document_type: 'A document must be a PDF, JPEG or PNG file.',
    photo_type: 'This file is not a photo that can be read.',
    video_type: 'This file is not a video that can be read.',
    file_empty: 'This file is empty.',
    wrong_purpose: 'This file was uploaded as another kind of attachment. Please attach it again.',
    media_in_use: 'This file was already sent to another owner. Please attach it again.',
  },
};
