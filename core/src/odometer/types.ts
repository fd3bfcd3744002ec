export interface Size {
  width: number;
  height: number;
}

/** A box on the photo, in pixels. */
export interface Frame extends Size {
  left: number;
  top: number;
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

/** A region of the photo, and how to draw it for the recognizer. */
export interface DashboardCrop {
  region: Frame;
  /** The region is stretched to this. */
  size: Size;
  invert: boolean;
  /** A Gaussian blur's sigma, in the crop's own pixels. */
  blur: number;
}

/** An upright photo of a dashboard, with the means to read its text. */
export interface Dashboard extends Size {
  recognize: () => Promise<RecognizedText>;
  /** Each crop's text, with frames in that crop's own pixels. */
  recognizeCrops: (crops: DashboardCrop[]) => Promise<RecognizedText[]>;
}

export interface FoundNumber {
  value: number;
  frame: Frame | null;
}

export interface MileagePick {
  /** Null when no number is likely enough: an empty field is better than a wrong one. */
  value: number | null;
  frame: Frame | null;
  /** Other numbers that may be the odometer, the likeliest first. */
  alternatives: FoundNumber[];
}
