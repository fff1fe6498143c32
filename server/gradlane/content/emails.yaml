verify_email:
  path: /verify
  subject: Confirm your e-mail address
  introduction: Welcome to Gradlane. One tap confirms that this address is yours.
  action: Confirm my e-mail
  footer: The link works once, for 3 days. If you didn't sign up, you can ignore this e-mail.
reset_password:
  path: /reset-password
  subject: Reset your password
  introduction: Someone asked to reset the password of your Gradlane account.
  action: Choose a new password
  footer: The link works once, for 1 hour. If it wasn't you, ignore this e-mail and nothing will change.
