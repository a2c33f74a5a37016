export const accountErrorMessages = {
  invalid_email: 'Enter an e-mail address like name@example.com.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_reset_code: 'That code is wrong or has expired.',
  invalid_display_name: 'Use 3 to 30 characters.',
  display_name_taken: 'Another driver already has this name.',
};
