/** What the home screen widget shows; null when no mantra is chosen. */
export type WidgetContent = {
  mantraName: string;
  date: string;
  total: string;
  step: string;
  isSaved: boolean;
} | null;

export interface WidgetHost {
  /** Redraws every instance of the widget. */
  render(content: WidgetContent): Promise<void>;
}
