export const auth = {
  tagline: "Harmony and composition",
  privacy: "No ads, no trackers. Data hosted in the EU.",
  identifier: "Identifier",
  identifierRequired: "Enter your identifier.",
  password: "Password",
  passwordRequired: "Enter your password.",
  signIn: {
    title: "Sign in",
    hint: "Use the details your school gave you.",
    submit: "Sign in",
    haveCode: "I have a code",
  },
  forgot: {
    title: "Forgotten password",
    hint: "We will send a code to the e-mail address that the school has for you.",
    submit: "Send a code",
  },
  reset: {
    title: "Choose a password",
    hint: "Enter the code from your e-mail or your activation sheet.",
    codeSent: "If this account exists, a code is on its way. It works for 30 minutes.",
    code: "Code",
    codeRequired: "Enter your code.",
    newPassword: "New password",
    passwordLength: "Use at least {{count}} characters.",
    submit: "Save and sign in",
  },
  admin: {
    title: "Use the web console",
    hint: "Administrators manage the school from a browser, at {{url}}",
    open: "Open the console",
  },
} as const;
