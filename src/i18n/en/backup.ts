import type { FileProblemCode } from '@/core/backup/format';

const problems: Record<FileProblemCode, string> = {
  fileTooLarge: 'The file is too large: a backup can be at most {{max}} MB.',
  booksTooLarge: 'The file is too large: without its photos, a backup can be at most {{max}} MB.',
  fileEmpty: 'The file is empty. Copy or download it again.',
  fileUnreadable: 'The file cannot be read. Save a copy on this device and choose that.',
  cutShort: 'The backup is damaged: it has been cut short. Copy or download it again.',
  brokenText: 'The backup is damaged: it is no longer valid JSON in UTF-8. Try another copy.',
  altered: 'The backup is damaged: “{{place}}” has changed since it was made. Try another copy.',
  photoMissing: 'The backup is damaged: a photo is missing ({{id}}). Try another copy.',
  photoDamaged: 'The backup is damaged: a photo cannot be read ({{id}}). Try another copy.',
  notHandedOver: 'The file could not be written or shared. Try again.',
};

export const backup = {
  export: { title: 'Export', documents: 'For the crew and the accounts', safety: 'Keep it safe' },
  make: {
    title: 'Backup',
    about:
      'One file with the whole purse and its photos. Keep it off this device, in your mail or cloud storage. Anyone who has it can read it.',
    action: 'Back up now',
    working: 'Making the backup',
    failed: 'No backup was made',
    last: 'Last backup: {{when}}',
    never: 'Not backed up yet',
    notInSample: 'Nothing is sent from the sample.',
  },
  newer_one: '{{count}} entry is newer than the last backup',
  newer_other: '{{count}} entries are newer than the last backup',
  unsaved_one: '{{count}} entry is not backed up yet',
  unsaved_other: '{{count}} entries are not backed up yet',
  lostPhotos_one: '{{count}} photo was no longer on the device, so the backup does not have it.',
  lostPhotos_other:
    '{{count}} photos were no longer on the device, so the backup does not have them.',
  percentDone: '{{percent}}% done',
  restore: {
    title: 'Restore',
    entry: 'Restore a backup',
    entryDetail: 'Bring back a purse from a backup file',
    intro: {
      title: 'Bring back a purse',
      message:
        'Choose a Kittiwake backup of up to {{max}} MB. You will see what it holds before anything changes.',
    },
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    checking: 'Checking the backup',
    working: 'Restoring the purse',
    refused: 'Cannot restore this file',
    failed: 'Not restored',
    unchanged: 'Nothing on this device has changed.',
    inBackup: 'In the backup',
    onDevice: 'It would replace',
    made: 'Backed up',
    people: 'People',
    entries: 'Entries',
    struck: 'Struck entries',
    photos: 'Photos',
    balance: 'In the purse',
    adds: 'This purse is not on this device, so nothing is replaced.',
    replacesDamaged: 'It replaces a purse on this device that cannot be opened.',
    losesEntries_one:
      '{{count}} entry on this device is not in the backup. It would be lost, with any other change made since.',
    losesEntries_other:
      '{{count}} entries on this device are not in the backup. They would be lost, with any other change made since.',
    losesChanges:
      'The backup has every entry on this device. Any other change made since would be lost.',
    confirm: 'Restore purse',
    replace: 'Replace purse',
    question: 'Replace the purse on this device?',
    replaceForGood: 'Replace for good',
    done: 'Purse restored',
  },
  problems,
};
