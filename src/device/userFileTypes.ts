export type TextFile = { name: string; text: string; mimeType: string };

export type PickedFile = { kind: 'none' | 'tooLarge' } | { kind: 'text'; text: string };
