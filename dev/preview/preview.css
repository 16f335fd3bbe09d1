@font-face {
  font-family: RedditSans-Regular;
  src: url('/fonts/RedditSans-Regular.ttf');
}

@font-face {
  font-family: RedditSans-Medium;
  src: url('/fonts/RedditSans-Medium.ttf');
}

@font-face {
  font-family: RedditSans-Bold;
  font-weight: 400 700;
  src: url('/fonts/RedditSans-Bold.ttf');
}

/* The face is bold; declaring it lets contrast checks classify large text. */
.font-sans-bold {
  font-weight: 700 !important;
}

html,
body {
  height: 100%;
  overflow: hidden;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
}

#app *,
[role='dialog'] * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

@media (min-width: 900px) {
  body {
    background: #dfe5dc;
  }

  /* The app, and the containers that react-native-web adds for modals. */
  #app,
  body > div:has([role='dialog'], [aria-modal]) {
    position: fixed;
    inset: 50% auto auto calc(50% - 420px);
    width: 390px;
    height: min(844px, 100vh - 28px);
    overflow: hidden;
    border-radius: 30px;
    transform: translateY(-50%);
  }

  #app {
    box-shadow: 0 0 0 8px #111827;
  }

  #panel {
    position: fixed;
    inset: 50% auto auto calc(50% + 10px);
    display: grid;
    gap: 10px;
    width: 420px;
    max-height: calc(100vh - 20px);
    overflow-y: auto;
    color: #111827;
    font: 14px RedditSans-Regular;
    transform: translateY(-50%);
  }

  #panel section {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 14px;
    border-radius: 16px;
    background: #fff;
  }

  #panel h2,
  #panel p,
  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
  }

  #panel h2 {
    font-family: RedditSans-Bold;
  }

  #panel button {
    padding: 6px 12px;
    border-radius: 16px;
    background: #e7f5ec;
    color: #2f6f3f;
    font-family: RedditSans-Medium;
  }

  #panel select,
  #panel input[type='number'] {
    width: 190px;
    padding: 4px 8px;
    border-radius: 8px;
    background: #f3f4f6;
  }
}

/* react-native-web ignores snapToInterval. */
[data-testid='wheel'] {
  scroll-snap-type: y mandatory;
}

[data-testid='wheel'] [tabindex] {
  scroll-snap-align: center;
}
