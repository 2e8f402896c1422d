<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#f8f9fa;color:#1f2328;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
  <div style="max-width:480px;margin:0 auto">
    <p style="margin:0 0 16px;color:#1765cf;font-size:20px;font-weight:700">Farefold</p>
    <div style="padding:24px;background:#ffffff;border:1px solid #e1e5e9;border-radius:16px">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{ heading }}</h1>
      <p style="margin:0 0 20px">{{ introduction }}</p>
      <p style="margin:0 0 20px;padding:16px 8px;background:#e8f0fe;border-radius:12px;color:#1765cf;font:700 28px/1.2 Menlo,Consolas,monospace;letter-spacing:4px;text-align:center">{{ code }}</p>
      <p style="margin:0 0 12px">{{ instructions }}</p>
      <p style="margin:0;color:#5f6670;font-size:14px">{{ validity }}</p>
    </div>
    <p style="margin:16px 0 0;color:#5f6670;font-size:13px">{{ footer }}</p>
  </div>
</body>
</html>
