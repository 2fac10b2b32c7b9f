export default {
  errors: {
    delete_not_sender: 'Only the side that sent a message can delete it.',
    message_is_record: 'Requests and their answers are kept as a record, and cannot be deleted.',
  },
};
