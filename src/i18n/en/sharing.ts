export const sharing = {
  title: 'Share',
  toggle: 'Share with the crew',
  toggleHint: 'They follow on their own phones, and can change nothing.',
  about: {
    title: 'How it works',
    code: {
      title: 'One code for the whole boat',
      detail:
        'They scan it or type it, in a browser or in Kittiwake Crew. Nobody needs an account.',
    },
    sees: {
      title: 'Everyone sees where they stand',
      detail: 'Their own due and balance, the ledger and the receipts, updated as you go.',
    },
    sealed: {
      title: 'Encrypted before it leaves',
      detail:
        'The server holds a locked copy and never gets the code. Anyone with the code can read it.',
    },
  },
  notSetUp: {
    title: 'Sharing is not set up',
    message:
      'This copy of Kittiwake was built without a sharing server. Everything else works, and you can send the crew a statement instead.',
    action: 'Go to Export',
  },
  making: 'Making a code…',
  makingHint: 'This takes a few seconds, and makes the code hard to guess.',
  makingProgress: '{{percent}}% done',
  firstPush: {
    title: 'The code is almost ready',
    message: 'It appears here as soon as the purse has been sent for the first time.',
  },
  invite: {
    code: 'Crew code',
    qr: 'QR code of the crew’s link',
    hint: 'Scan with a phone’s camera, or type the code into Kittiwake Crew.',
    sampleHint: 'This is an example. It opens nothing, and the sample is never sent.',
    send: 'Send invitation',
    copyLink: 'Copy link',
    copyCode: 'Copy code',
    copied: 'Copied',
    failed: 'That could not be copied or sent. Read the code out, or let the crew scan it.',
    text: 'Follow the purse for {{purse}}:\n{{link}}\n\nOr enter this code in Kittiwake Crew: {{code}}',
  },
  pushUpdate: 'Push update',
  lastUpdated: 'Crew last updated {{time}}',
  neverUpdated: 'Nothing has been sent with this code yet.',
  pushed: 'Crew updated',
  queued: 'Queued until there is a connection',
  openShare: 'Open Share',
  header: {
    push: 'Push now. {{state}}',
    open: 'Crew sharing. {{state}}',
  },
  states: {
    off: 'Sharing is off',
    upToDate: 'The crew is up to date',
    sending: 'Sending your changes…',
    waiting: 'Waiting for connection',
    codeRefused: 'This code no longer works',
    tooLarge: 'This ledger is too large to share',
    keysLost: 'This device has lost the code',
    unreadable: 'The purse could not be read',
  },
  remedies: {
    codeRefused:
      'The shared copy was removed, perhaps from another device. Make a new code and give it to the crew.',
    tooLarge:
      'The crew keep their last copy and get no further updates. Send them a statement from Export instead.',
    keysLost:
      'This can happen after moving to another phone. Your ledger is safe. Make a new code and give it to the crew.',
    unreadable: 'Kittiwake keeps trying. If this stays, close the app and open it again.',
  },
  receipts: {
    progress_one: '{{sent}} of {{count}} receipt sent',
    progress_other: '{{sent}} of {{count}} receipts sent',
    skipped_one: '{{count}} receipt skipped',
    skipped_other: '{{count}} receipts skipped',
    why: 'A shared purse holds 20 MB, so the oldest photos are left out, as are any that are missing or too large. The crew still see these expenses.',
  },
  newCode: {
    section: 'Access',
    explanation: 'Has the code reached someone who should not have it? A new one locks them out.',
    action: 'New code',
    question: 'Replace the code?',
    warning:
      'The old code stops working, and everyone in the crew needs the new one. What they have already received stays on their phones.',
    warningOffline:
      'You are offline, so the old code works until there is a connection. Then everyone in the crew needs the new one.',
    warningKeysLost:
      'Everyone in the crew needs the new code. Without its keys this device may be unable to remove the old copy. The old code then shows it, without updates, for up to 180 days.',
    confirm: 'Replace code',
  },
  turnOff: {
    question: 'Stop sharing?',
    warning:
      'The shared copy is deleted and the code stops working. What the crew have already received stays on their phones. Sharing again makes a new code.',
    warningOffline:
      'You are offline, so the code works until there is a connection. Then the shared copy is deleted. Sharing again makes a new code.',
    warningKeysLost:
      'Without its keys this device may be unable to remove the shared copy. The old code then shows it, without updates, for up to 180 days.',
    confirm: 'Stop sharing',
  },
  oldCodeAlive: 'The old code works until there is a connection.',
  leftover: {
    title: 'This purse was shared before',
    message:
      'The crew’s old code may still open a copy that this device cannot update. Leave it if another device is still sharing this purse.',
    replace: 'Remove it and make a new code',
    remove: 'Remove old copy',
    keep: 'Leave it',
  },
  record: {
    damaged:
      'The sharing settings on this device were damaged, so sharing is off. An earlier code may show its last copy for up to 180 days.',
    unreadable: 'The sharing settings on this device could not be read, so nothing is being sent.',
  },
};
