export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** A `date` in the past is dropped on Android and rejected on iOS. */
  trigger: { type: 'date'; date: Date } | { type: 'daily'; hour: number };
}
