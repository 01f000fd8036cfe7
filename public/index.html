<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Weekvane</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      body :focus-visible {
        outline: 2px solid var(--clay);
        outline-offset: 1px;
      }
      body [role='heading']:focus-visible,
      body [role='dialog']:focus-visible {
        outline: none;
      }
      body input:focus-visible,
      body textarea:focus-visible {
        outline-offset: -2px;
      }
      circle[stroke-dasharray] {
        transition:
          stroke-dasharray 400ms ease-out,
          stroke-dashoffset 400ms ease-out;
      }
      .pressable {
        transition: transform 100ms ease-out;
      }
      .pressable:active:not([aria-disabled='true']) {
        opacity: 0.8;
        transform: scale(0.98);
      }
      .fade-in {
        animation: fade-in 200ms ease-out;
      }
      @keyframes fade-in {
        from {
          opacity: 0.4;
          transform: translateY(12px);
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Weekvane needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
