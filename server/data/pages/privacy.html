<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Friends Timeline</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <main>
      <h1>Privacy</h1>
      <p>
        Friends Timeline knows only the places that you enter. It has no location tracking, advertising or
        analytics.
      </p>
      <h2>What the server keeps</h2>
      <ul>
        <li>
          Your e-mail address, name, handle and settings, and your photo and birthday if you add them. Photos
          are stored without their location or camera details.
        </li>
        <li>Your plans, tips, friends, blocks, groups, group trips, festival marks, pings and alerts.</li>
        <li>
          Your sign-ins, the id that Apple or Google gives you if you sign in with them, and the store’s id
          for a purchase. It never sees your payment details.
        </li>
        <li>
          For about a day at most, counts of attempts under a scrambled form of your address and network, to
          stop guessing.
        </li>
      </ul>
      <h2>Who sees it</h2>
      <ul>
        <li>
          Friends see your name, handle, photo, birthday and tips, and the plans whose audience includes them.
        </li>
        <li>
          Members of your groups see your name and photo, and the city and dates of plans that are for all
          friends.
        </li>
        <li>
          Someone you ask to be your friend, or to let you into a group, sees who is asking. Anyone with your
          invite link can see your handle.
        </li>
        <li>
          Whoever runs this server can read its database, and their mail service carries your sign-in codes.
        </li>
      </ul>
      <h2>What stays on your device</h2>
      <p>
        If you let the app read your calendar, your events stay on your device. Only the text of an event’s
        location is sent, to find its city. The app also keeps a copy of your timeline for use offline, which
        signing out clears.
      </p>
      <h2>Taking your data, or deleting it</h2>
      <p>
        In Settings, Export your data gives you a file of everything that is yours. Delete account removes it
        all at once and signs you out everywhere. Backups made before then last as long as the server’s
        operator keeps them.
      </p>
    </main>
    <footer>
      Places come from <a href="https://www.geonames.org/">GeoNames</a>, under
      <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>. See also <a href="help">Help</a>.
    </footer>
  </body>
</html>
