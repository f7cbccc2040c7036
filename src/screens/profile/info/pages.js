import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/QuestionMarkCircleIcon';

/** Each section is `[heading, text, link?]`. */
export const INFO_PAGES = {
  support: {
    title: 'Help and support',
    icon: QuestionMarkCircleIcon,
    sections: [
      [
        'My sign-in code did not come',
        'Check the address and your spam folder, then ask for a new code. Only the newest one works, and only once.',
      ],
      [
        'How does the waitlist work?',
        'When seats open up, the earliest waiting parties that fit move in and are told. It stops moving when the event starts.',
      ],
      [
        "Why can't I see the address?",
        "The event is at someone's home. You see it if you are in the event's group, once you are going to a private event, or once the host of a public one shares it with you.",
      ],
      [
        'Why was I not notified?',
        'Notifications show while the app is open and wait in your inbox otherwise. A seat opening up, a change of time or place, a cancellation and the day-before reminder also come by email. Each kind has a switch in Settings.',
      ],
      [
        'Someone is bothering me',
        'Open their profile to block or report them. Events and messages can be reported too. If you are in danger, call your local emergency number.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy',
    icon: LockClosedIcon,
    sections: [
      [
        'What we keep',
        'Your email address, display name and settings, and what you add: a photo, home city, events, seats, groups, votes, messages, games, decks, blocks and reports. We also keep your badges, your purchases and the BoardGameGeek username that you import from. Notifications are deleted after 90 days. A report keeps a copy of the reported text until we close it.',
      ],
      [
        'What other players see',
        'Your name, photo and badges, the events and groups that they can see you in, your messages, the dates you say yes to, and your collection if you make it public or share it with a plan. A host sees a deck that you attach. Players never see your email address or home city. Location data is removed from your photo.',
      ],
      [
        'Home addresses',
        "An event at a home shows strangers only the town and an area of about 1 km. The address goes to the event's group, the players going to a private event, and the players whom the host shares it with.",
      ],
      [
        'Location and camera',
        'Your position is sent to our server to find events nearby, and is not saved there. The camera reads barcodes on your phone, and only the number is sent. The game that you match to it is then suggested to others. Toolbox names and scores, including names loaded from an event, stay on your phone, even after you sign out; we count only that a tool was used.',
      ],
      [
        'Other companies',
        'Our server passes game searches and imports to BoardGameGeek, and card searches to Scryfall. Your phone loads their pictures, and maps from Google. Email goes through a mail provider. There are no adverts or analytics, and we sell nothing about you.',
      ],
      [
        'Deleting your account',
        'Delete account, in Settings, erases your records at once. Events that you hosted remain for their players, without your name, notes or home address. Barcodes that you matched to games stay, with no link to you.',
      ],
    ],
  },
  terms: {
    title: 'Terms of use',
    icon: DocumentTextIcon,
    sections: [
      [
        'Your account',
        'You must be at least 13, or older where the law requires it. Anyone who can read your email can sign in as you, so keep it safe.',
      ],
      [
        'Be good company',
        'Harassment, hate, sexual content, spam, scams and anything illegal are not tolerated. Do not pass on a home address. We may remove content or accounts that break these terms.',
      ],
      [
        'Meeting people',
        'Events are run by their hosts. We do not check hosts, players or venues, so use your judgement, and meet new people in public first.',
      ],
      [
        'What you post',
        'It stays yours. You let us store it and show it to the people you share it with.',
      ],
      [
        'Paid plans',
        'A plan bought in an app store is billed, renewed, cancelled and refunded by that store. When a plan ends nothing is deleted: recurring nights pause, and other paid features wait until you have a plan again.',
      ],
      [
        'No guarantee',
        'Tablemoot is provided as it is. Game data and card legality come from others and can be out of date, so check with your organiser before a tournament.',
      ],
    ],
  },
  credits: {
    title: 'Credits',
    icon: InformationCircleIcon,
    sections: [
      [
        'Board games',
        'Names, player counts, play times, ratings and box art come from BoardGameGeek. Powered by BGG.',
        'https://boardgamegeek.com',
      ],
      [
        'Magic cards',
        'Card data and images come from Scryfall. Magic: The Gathering is © Wizards of the Coast.',
        'https://scryfall.com',
      ],
      [
        'Places',
        'Towns, postal codes and time zones are adapted from GeoNames, under the Creative Commons Attribution 4.0 licence (creativecommons.org/licenses/by/4.0).',
        'https://www.geonames.org',
      ],
      [
        'Icons',
        'Heroicons, by Tailwind Labs, under the MIT licence.',
        'https://heroicons.com',
      ],
      [
        'Trademarks',
        'Magic: The Gathering, Pokémon, Yu-Gi-Oh! and Warhammer 40,000 belong to their owners, who do not endorse Tablemoot.',
      ],
    ],
  },
};
