export type Attribute =
  'trim' | 'body' | 'doors' | 'displacement' | 'cylinders' | 'fuel' | 'turbo' | 'hybrid';

/** A key covers VIN positions 4-8 and 11, in the syntax of a pattern key. */
export type ModelRow = [key: string, make: string, model: string];
export type AttributeRow = [key: string, attribute: Attribute, value: string];

/** One decoding table that a manufacturer filed. */
export interface ExtractSchema {
  models: ModelRow[];
  attributes: AttributeRow[];
}

export interface ExtractManufacturer {
  /** Positions 1-3, followed by positions 12-14 for a low-volume manufacturer. */
  code: string;
  makes: string[];
  /** Empty when the code is not used for light vehicles. */
  schemas: [schemaId: number, firstYear: number, lastYear: number | null][];
}

export interface VpicExtract {
  source: string;
  manufacturers: ExtractManufacturer[];
  schemas: Record<number, ExtractSchema>;
}
