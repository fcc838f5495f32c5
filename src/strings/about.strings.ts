import { version } from '../../package.json';

export const aboutStrings = {
    title: 'About',
    version: `Version ${version}`,
    privacy: 'Privacy',
    privacyParagraphs: [
        'Aislewalk has no account, server, adverts or analytics. Your stores, lists and trips are kept on this device, and the app itself sends nothing anywhere.',
        'Speak uses the speech recogniser of your phone or browser. While it listens, that recogniser may send what you say to its maker, such as Google or Apple, under their terms. Aislewalk keeps the words and never the sound.',
        'A list leaves this device when you share, export or back it up. An iPhone’s own backup also includes it.',
    ],
    licences: 'Licences',
    covers: (works: string[]) =>
        works.length > 2 ? `${works[0]} and ${works.length - 1} libraries` : works.join(' and '),
};
