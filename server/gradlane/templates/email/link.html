<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; background: #000; color: #fff; font: 16px/24px Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 40px 24px">
      <p style="color: #c084fc; font-size: 20px; font-weight: bold">Gradlane</p>
      <h1 style="font-size: 26px; line-height: 32px">{{ content.subject }}</h1>
      <p>{{ content.introduction }}</p>
      <p style="margin: 32px 0">
        <a
          href="{{ link }}"
          style="display: inline-block; padding: 16px 32px; border-radius: 28px; background: #7e22ce; color: #fff; font-weight: bold; text-decoration: none"
          >{{ content.action }}</a
        >
      </p>
      <p style="color: #b3b3b3; font-size: 14px; line-height: 20px">{{ content.footer }}</p>
    </div>
  </body>
</html>
