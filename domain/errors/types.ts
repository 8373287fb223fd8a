/** Values that a refusal's message for users can name. */
export type ErrorParameters = Readonly<Record<string, string | number>>;

/** Maps each error code of a subject to the text that users read: the cause, then the next step. */
export type ErrorMessages = Record<string, string | ((parameters: ErrorParameters) => string)>;
