export const PRIVACY_POLICY = [
  {
    title: 'Your ledger',
    text: 'Holdings, purchases, disposals and settings are stored only on this phone. There is no account, and no analytics, tracking or advertising. A location is a label that you type. It is never looked up or sent.',
  },
  {
    title: 'The one request Cupel makes',
    text: 'To get spot prices, Cupel sends metal and currency codes to gold-api.com. It always asks for all four metals, whatever you hold, and once a day for gold in the other currencies. It sends no identifier or cookie. The price source can see, and may log, your IP address, the time, your currency and that the request came from Cupel.',
  },
  {
    title: 'Moving to a new phone',
    text: "Your ledger is kept out of iCloud and Google backups, and out of Android's phone-to-phone transfer. A new phone starts empty, and removing the app erases the ledger. A backup file is the way to bring it along.",
  },
  {
    title: 'Files you share',
    text: 'A backup is encrypted with your passphrase, which is never stored. A CSV or an insurance schedule is not encrypted, and leaves out locations unless you include them. A file goes only where you send it, and Cupel deletes its own copy the next time it starts.',
  },
  {
    title: 'The lock and stealth mode',
    text: "Both keep your figures from people nearby, and hide Cupel in the app switcher. The phone does the check, so Cupel never sees your face, fingerprint or passcode. Anyone who knows the passcode can open Cupel. The stored ledger relies on the phone's own encryption.",
  },
  {
    title: 'Reminders',
    text: 'Reminders are scheduled on this phone. They contain no figures, and they send and fetch nothing.',
  },
  {
    title: 'Deleting your data',
    text: "Delete all data, in Settings, erases the ledger, its recovery copy, Cupel's copies of exported files and any reminders. Files that you saved elsewhere are yours to delete.",
  },
];
