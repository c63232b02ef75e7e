/** A rule said no. The message is written for the user. */
export class Refusal extends Error {}
