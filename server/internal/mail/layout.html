<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc; color: #0f172a; font-family: Inter, -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 20px; overflow: hidden">
      <div style="padding: 24px; background: #cf3a16; color: #ffffff; font-size: 26px; font-weight: 800">Arrivo</div>
      <div style="padding: 24px; font-size: 15px; line-height: 1.5">
        <h1 style="margin: 0 0 12px; font-size: 20px">{{.Heading}}</h1>
        {{range .Paragraphs}}<p style="margin: 0 0 12px">{{.}}</p>{{end}}
        {{if .Code}}<p style="margin: 20px 0; font-size: 36px; font-weight: 800; letter-spacing: 8px">{{.Code}}</p>{{end}}
        {{if .ActionURL}}<p style="margin: 20px 0"><a href="{{.ActionURL}}" style="display: inline-block; padding: 14px 24px; border-radius: 16px; background: #cf3a16; color: #ffffff; font-weight: 700; text-decoration: none">{{.ActionLabel}}</a></p>{{end}}
        {{if .Footnote}}<p style="margin: 0; color: #5b6b82; font-size: 13px">{{.Footnote}}</p>{{end}}
      </div>
    </div>
  </body>
</html>
