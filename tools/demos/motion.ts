export type Motion = { seconds: number };
