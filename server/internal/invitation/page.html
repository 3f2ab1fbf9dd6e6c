<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>{{.Title}}</title>
    <style>
      :root { color-scheme: light dark; --background: #f8fafc; --text: #0f172a; --secondary: #5b6b82; --header: #cf3a16; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0b1220; --text: #f1f5f9; --secondary: #a3b1c6; --header: #8f2a10; }
      }
      body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
      header { padding: 56px 24px 40px; border-radius: 0 0 28px 28px; background: var(--header); color: #fff; font-size: 40px; font-weight: 800; text-align: center; }
      svg { display: block; margin: 0 auto; }
      main { max-width: 420px; margin: 0 auto; padding: 28px 24px; overflow-wrap: anywhere; }
      h1 { margin: 0 0 8px; font-size: 26px; line-height: 1.25; }
      p { margin: 0; color: var(--secondary); }
      strong { display: block; color: var(--text); }
      a { display: block; margin: 24px 0; padding: 14px; border-radius: 16px; background: #cf3a16; color: #fff; font-weight: 700; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <header>
      <svg width="88" height="88" viewBox="0 0 64 64" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
        <path d="M56 27A24.5 24.5 0 1 1 37 8" />
        <path d="M32 20v13l8 5" />
        <circle cx="50" cy="14" r="5.5" fill="#fff" stroke="none" />
      </svg>
      Arrivo
    </header>
    <main>
      <h1>{{.Title}}</h1>
      {{if .AppURL}}
      <p>{{.Texts.SignInHint}} <strong>{{.Email}}</strong></p>
      <a href="{{.AppURL}}">{{.Texts.OpenApp}}</a>
      <p>{{.Texts.InstallHint}}</p>
      {{else}}
      <p>{{.Texts.InvalidHint}}</p>
      {{end}}
    </main>
  </body>
</html>
