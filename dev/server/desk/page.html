<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Handstamp dev desk</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: dark;
        accent-color: #d95d39;
      }
      body {
        max-width: 1200px;
        margin: auto;
        padding: 24px;
        background: #130808;
        color: #f5f0eb;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
        gap: 16px;
      }
      section {
        max-height: 640px;
        overflow: auto;
        padding: 0 20px 16px;
        border-radius: 16px;
        background: #1c1410;
      }
      h2 {
        color: #e8795a;
        font-size: 17px;
      }
      dt {
        font-weight: 700;
      }
      dd {
        margin: 0 0 8px;
        color: #9b8f85;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      label {
        display: block;
        padding: 6px 0;
      }
      button,
      input {
        font: inherit;
      }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Handstamp dev desk</h1>
    <main>
      <section>
        <h2>Test logins</h2>
        <p>Each browser tab has its own sign-in. Every password is <code id="password"></code>.</p>
        <dl id="logins"></dl>
      </section>
      <section>
        <h2>Switches</h2>
        <form id="switches">
          <label
            >Delay the API by <input name="delayMs" type="number" min="0" max="60000" /> ms</label
          >
          <label><input name="offline" type="checkbox" /> The API is unreachable</label>
          <label><input name="refuse" type="checkbox" /> The API refuses every request</label>
          <label><input name="declinePayments" type="checkbox" /> Cards are declined</label>
          <label><input name="failRefunds" type="checkbox" /> Refunds fail</label>
          <label><input name="failMail" type="checkbox" /> Mail fails</label>
          <label><input name="failPush" type="checkbox" /> Pushes fail</label>
        </form>
        <h2>Server clock</h2>
        <p id="clock"></p>
        <button data-minutes="5">+5 min</button>
        <button data-minutes="16">+16 min</button>
        <button data-minutes="60">+1 hour</button>
        <button>Real time</button>
      </section>
      <section>
        <h2>Mailbox</h2>
        <dl id="mail"></dl>
      </section>
      <section>
        <h2>Pushes</h2>
        <dl id="push"></dl>
      </section>
    </main>
  </body>
</html>
