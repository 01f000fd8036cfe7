/** Only the reminder has a time, and the web has no reminder. */
export const TimePicker = () => null;
