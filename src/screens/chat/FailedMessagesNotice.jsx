export const FailedMessagesNotice = () => null;
