/** A box on the photo, in pixels. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedWord {
  text: string;
  frame?: Frame;
}

export interface RecognizedLine extends RecognizedWord {
  elements: RecognizedWord[];
}

/** The part of ML Kit's result that the picker reads. */
export interface RecognizedText {
  blocks: { lines: RecognizedLine[] }[];
}

export interface MileagePick {
  /** Null when no number is likely enough: an empty field is better than a wrong one. */
  value: number | null;
  frame: Frame | null;
  /** Other numbers that may be the odometer, the likeliest first. */
  alternatives: { value: number; frame: Frame | null }[];
}
