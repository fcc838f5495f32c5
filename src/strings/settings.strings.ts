import type { BackupProblem } from '../domain/backup';
import { counted, figure } from './count.strings';

const backupProblems: Record<BackupProblem, string> = {
    foreign: 'This file is not an Aislewalk backup.',
    newer: 'This backup was made by a newer Aislewalk. Update the app, then try again.',
    damaged: 'This backup is damaged or incomplete. Copy it again, or choose another.',
};

export const settingsStrings = {
    title: 'Settings',
    shopping: 'Shopping',
    keepAwake: 'Keep screen awake on List',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    yourLists: 'Your lists',
    backUp: 'Back up all stores',
    backupName: (date: string) => `Aislewalk backup ${date}`,
    backupFailed: 'The backup could not be written',
    restore: 'Restore a backup',
    restoreTitle: 'Restore this backup?',
    restoreDetail: (time: string) =>
        `Made on ${time}. It replaces all four stores, their trips and your settings.`,
    storeSummary: (items: number, selected: number, trips: number) =>
        `${counted(items, 'item')}, ${figure(selected)} selected, ${counted(trips, 'trip')}`,
    restoreConfirm: 'Restore',
    restored: 'Backup restored',
    takeBack: { label: 'Go back to what I had', detail: 'Possible until the app is closed' },
    restoreUndone: 'Everything is as it was',
    restoreFailed: 'Nothing was restored',
    noRoom: 'This device could not store the backup. Free some space, then try again.',
    backupProblems,
    help: 'Help',
    tagline: 'Your lists stay on this device.',
};
