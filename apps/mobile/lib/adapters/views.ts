import type { Point } from '../geo';

export interface MapCircle {
  id: string;
  center: Point;
  radiusM: number;
  color: string;
}

export interface MapPin {
  id: string;
  point: Point;
  color: string;
  /** Short text, such as a count, drawn in place of the pin. */
  badge?: string;
  title?: string;
}

/** The map fills its parent and frames its circles and pins. With neither, it shows the world. */
export interface MapViewProps {
  label: string;
  circles: MapCircle[];
  pins: MapPin[];
  /** Allows panning and zooming. */
  isInteractive?: boolean;
  onPress?: (point: Point) => void;
}

/** Mounted while the picker is open. Values are wall-clock text without a zone: `YYYY-MM-DD` or `HH:MM`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
