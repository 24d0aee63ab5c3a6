<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Help · Friends Timeline</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <main>
      <h1>Help</h1>
      <p>
        You and your friends enter where you live and where you are going. The timeline shows where that
        meets.
      </p>
      <h2>Trips and chapters</h2>
      <p>
        A trip lasts up to 90 days and is drawn solid. A chapter is a change of home, drawn as a pale band,
        and lasts until your next one. When you move, add a chapter.
      </p>
      <h2>Crossings</h2>
      <p>
        You cross a friend when you are in the same city, or the same country, on the same day, and each of
        you may see the other’s plan. Each of you is told once. Changing the dates does not tell you again.
      </p>
      <h2>Who sees a plan</h2>
      <ul>
        <li><strong>All friends.</strong> Members of your groups also see its city and dates.</li>
        <li>
          <strong>Chosen friends.</strong> Only the friends you pick, and your friends in the groups you pick.
        </li>
        <li>
          <strong>Only friends it crosses.</strong> A friend sees the city, and only for the days when they
          are in the same country. Your alerts list everyone who has been shown it.
        </li>
      </ul>
      <p>
        You can also hide one plan, or all of them, from a person. Hiding always wins, and they are not told.
        Those days are blank on your row, which they may notice in an otherwise unbroken band.
      </p>
      <h2>Tips</h2>
      <p>
        Leave your favourite places in a city and your friends see them when they plan a trip there. A place
        is highlighted when two or more friends recommend it.
      </p>
      <h2>Alerts arrive late</h2>
      <p>
        An open app hears within seconds. A closed app checks when your phone lets it: every 15 minutes at
        best, and on an iPhone sometimes only overnight. A closed browser tab does not check.
      </p>
      <h2>Pings</h2>
      <p>
        A ping is one of three fixed messages. You can send each friend three in 24 hours, while you are
        online.
      </p>
      <h2>Without a connection</h2>
      <p>
        Your last timeline stays readable. Changes to plans wait on your device and are sent when you are back
        online. Until then, friends see what they saw before.
      </p>
      <h2>Colours</h2>
      <p>
        Four colour pairs are free, and one purchase unlocks 24 more. It is not a subscription and stays with
        your account. If they are locked on a new phone, open Settings, then Colours, and choose Restore
        purchase.
      </p>
    </main>
    <footer>See also <a href="privacy">Privacy</a>.</footer>
  </body>
</html>
