import { CODE_LIFE_MINUTES, GEONAMES_CREDIT, HAZARD_LIFE_DAYS, OSM_CREDIT } from '@paddling/contract';

import { FLAG_RETENTION_DAYS } from '../account/deletion';
import { APP_SESSION_DAYS } from '../account/sessions';
import { html, type Html } from '../http/html';

const SECTIONS: [heading: string, points: string[]][] = [
  [
    'Conditions and forecasts',
    [
      'Your phone asks the US National Weather Service, NOAA CO-OPS and the US Geological Survey directly. These requests never reach our server.',
      'Those agencies see your IP address and what you ask about: your coordinates (Weather Service), the tide station nearest to you (CO-OPS), or an area around you (Geological Survey). Their own policies apply.',
      'Sun times and the UV estimate are worked out on your phone. The app logs no coordinates and keeps no history of your lookups.',
    ],
  ],
  [
    'What your phone keeps',
    [
      'Your settings, your plan, and NOAA’s public list of tide stations.',
      'On the free plan, nothing about where you are except the last state that you were in, and any state that you chose under Rules.',
      'For subscribers, also the place you chose and the latest conditions for up to 10 places, to read offline. They are locked when the subscription lapses and deleted once the lapse is confirmed.',
      'If you sign in, your email address and a session token, in the phone’s secure storage. If the phone offers no device ID to post with, a random one.',
    ],
  ],
  [
    'Maps, ads and billing',
    [
      'Maps and satellite views come from your phone’s map provider, Apple or Google, which sees your IP address and the area shown. Directions pass the launch’s position to your maps app.',
      'The ad slot is a local placeholder that asks for non-personalized ads only. No ad network is contacted.',
      'Billing runs on your phone and charges nothing. No payment details are collected.',
      'There is no analytics, tracking or push service. Nothing about you is sold.',
    ],
  ],
  [
    'Searches on our server',
    [
      'A search for launches or hazards sends a position rounded to 0.01° (about 0.7 mile) and a radius, with no account or device ID.',
      'For launches, the rounded position, the radius and the results are cached for up to 24 hours and then deleted. Hazard searches, and the text of a city or zip code search, are not stored.',
      'The server sees your IP address and holds it in memory only, to limit how fast requests come. Its logs hold the kind of request, its time and its outcome: no IP address, coordinates, search text, email address, code or token.',
    ],
  ],
  [
    'If you sign in and contribute',
    [
      `We keep your email address and when you joined. Our mail provider sees the address and the sign-in code. A code works for ${CODE_LIFE_MINUTES} minutes and a session for ${APP_SESSION_DAYS} days; both are stored only as hashes.`,
      'The launches and hazards that you add are public, with their exact position, text, photos and dates. They are shown without your email address or any ID of yours. Moderators see the email address of the author of a flagged post, and of a banned account.',
      'Location and other metadata are removed from photos on your phone, and again on the server.',
      'To stop spam, a hash of your device’s ID is stored with your account and your posts. Hashes of your device’s ID and of your email address (without any +tag) are stored with your flags, your confirmations and your daily counts. We keep which posts you flagged, when and why, and whether you are banned. The times of your posts and flags are counted for 24 hours, and for as long we keep which hazards you confirmed.',
      `A hazard leaves the map ${HAZARD_LIFE_DAYS} days after its last confirmation, and stays in My Contributions until you delete it.`,
    ],
  ],
  [
    'Deleting your data',
    [
      'Deleting a launch or hazard deletes its photos too. A random key of the post stays with your account, so that a delayed save cannot bring it back.',
      'Deleting your account, in Settings, removes your email address, sessions, launches, hazards and photos at once, and withdraws your unreviewed flags on visible posts. The confirmation totals on other people’s hazards do not go down.',
      `So that deleting an account cannot be used to dodge limits or to hide a warning again, some records stay. They name you only by the hashes of your email address and device ID. Your count of sign-in emails stays for about an hour, and your daily counts and confirmations for 24 hours. Flags that a moderator reviewed, or that are on a hidden post, stay for ${FLAG_RETENTION_DAYS} days with their reason and date. A ban stays until it is lifted.`,
      'If the operator keeps backups, deleted data stays in them until they are replaced.',
    ],
  ],
];

const link = ({ text, url }: { text: string; url: string }): Html => html`<a href="${url}">${text}</a>`;

export function privacyPolicy(operatorContact: string | undefined): Html {
  return html`<p class="muted">
      Paddling Conditions needs no account. You sign in only to add, confirm or flag something.
    </p>
    ${SECTIONS.map(
      ([heading, points]) =>
        html`<section>
          <h2>${heading}</h2>
          <ul>
            ${points.map((point) => html`<li>${point}</li>`)}
          </ul>
        </section>`,
    )}
    <section>
      <h2>Contact</h2>
      <p>${operatorContact ?? 'This is a development server. Its operator has not set a contact.'}</p>
    </section>
    <p class="muted">${link(GEONAMES_CREDIT)} (CC BY 4.0). Imported launches ${link(OSM_CREDIT)} (ODbL).</p>`;
}
