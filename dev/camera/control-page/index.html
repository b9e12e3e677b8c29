<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunpost camera simulator</title>
    <link rel="icon" href="/brand/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <img src="/brand/icon.svg" alt="" />
      <div>
        <h1>Camera simulator</h1>
        <p>Enter a code in the app, then drive its camera from here.</p>
      </div>
      <button id="reset" type="button">Reset to the fixtures</button>
    </header>
    <main id="cameras"></main>
    <p id="toast" role="status"></p>

    <template id="camera">
      <article>
        <div class="cover">
          <img data-field="picture" alt="" />
          <span class="badge" data-field="status"></span>
          <h2 data-field="label"></h2>
        </div>
        <form>
          <div class="row">
            <code data-field="code"></code>
            <button type="button" data-field="copy">Copy code</button>
          </div>
          <fieldset class="actions">
            <legend>Emit a passage</legend>
            <button type="button" data-category="person">Person</button>
            <button type="button" data-category="vehicle">Vehicle</button>
            <button type="button" data-category="animal">Animal</button>
            <button type="button" data-category="other">Other</button>
          </fieldset>
          <label class="row"
            >Power <input type="checkbox" role="switch" name="isPoweredOn"
          /></label>
          <fieldset class="segments">
            <legend>4G signal</legend>
            <label><input type="radio" name="signal" value="none" />None</label>
            <label><input type="radio" name="signal" value="weak" />Weak</label>
            <label><input type="radio" name="signal" value="fair" />Fair</label>
            <label><input type="radio" name="signal" value="good" />Good</label>
          </fieldset>
          <fieldset class="segments">
            <legend>Memory card</legend>
            <label><input type="radio" name="card" value="ok" />OK</label>
            <label><input type="radio" name="card" value="full" />Full</label>
            <label
              ><input type="radio" name="card" value="missing" />Missing</label
            >
            <label><input type="radio" name="card" value="error" />Error</label>
          </fieldset>
          <label class="row">
            Battery <input type="range" name="batteryPct" min="0" max="100" />
            <span class="value" data-field="battery"></span>
          </label>
          <label class="row"
            >Charging <input type="checkbox" role="switch" name="charging"
          /></label>
          <div class="row">
            Detection <span class="value" data-field="detection"></span>
          </div>
          <div class="row">
            Loudspeaker <span class="value" data-field="talk"></span>
          </div>
          <div class="utterances" data-field="utterances"></div>
          <details>
            <summary>Faults</summary>
            <label class="row"
              >4G network
              <input type="checkbox" role="switch" name="hasNetwork"
            /></label>
            <label class="row"
              >Stall the stream
              <input type="checkbox" role="switch" name="isStreamStalled"
            /></label>
            <div class="row">
              Yesterday's backlog
              <button type="button" data-field="backlog">Upload</button>
            </div>
            <label class="row"
              >Hold detection confirmations
              <input type="checkbox" role="switch" name="isConfirmationHeld"
            /></label>
            <div class="row">
              Factory detection settings
              <button type="button" data-field="reboot">Reboot</button>
            </div>
          </details>
        </form>
      </article>
    </template>
  </body>
</html>
