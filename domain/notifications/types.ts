/** Tells the app what to open when a notification is tapped. */
export interface PushData {
  venueId: string;
  screen: 'Requests' | 'DealerHome' | 'PlayerWaitlist' | 'PlayerEvents';
}

export interface PushMessage {
  title: string;
  body: string;
  data?: PushData;
}
