<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px; background: #f4f7f8; color: #0f2029; font: 16px/1.5 Roboto, Arial, sans-serif">
    <div style="max-width: 440px; margin: auto; overflow: hidden; border-radius: 16px; background: #ffffff; text-align: center">
      <div style="padding: 16px; background: #06465a; color: #ffffff; font: bold 22px Georgia, serif">Refolo</div>
      <div style="padding: 8px 24px 16px">
        <p>{{ instruction }}</p>
        <p style="margin: 16px 0; color: #07627b; font-size: 36px; font-weight: bold; letter-spacing: 8px">{{ code }}</p>
        <p>{{ validity }}</p>
        <p style="color: #52656e; font-size: 14px">{{ footer }}<br />{{ publisher_name }}</p>
      </div>
    </div>
  </body>
</html>
