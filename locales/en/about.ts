export const about = {
  privacy: {
    title: "Privacy",
    summary: "Hosted in the EU",
    storage: {
      title: "What the school keeps",
      text: "Your name, e-mail address and class, your scores, exercise attempts, homework, marks, yearly grade and messages, and the chapters you have marked as read. They are on the school’s own server, in the European Union.",
    },
    teachers: {
      title: "What teachers see",
      text: "A student’s teachers can read their scores and exercise attempts, even those not handed in, as well as their homework and progress. The school’s administrators manage accounts and review reported messages.",
    },
    classmates: {
      title: "What classmates see",
      text: "Your name and the messages you write in your class’s discussions. They never see your scores, marks or rank.",
    },
    microphone: {
      title: "The microphone",
      text: "It listens only when you turn it on to sing or play. The sound is analysed on this phone, and is never recorded or sent.",
    },
    tracking: {
      title: "No ads, no trackers",
      text: "Nobody measures how you use Tierce. If the app crashes, it tells the school’s server its version, the phone’s system, the kind of error and where in the code it happened. That report holds nothing about you or your work.",
    },
    phone: {
      title: "On this phone",
      text: "Tierce keeps a copy of your work so that you can use it offline. Signing out removes it, except what has not reached the school yet. That waits for your return, and no other account can see it.",
    },
    rights: {
      title: "Your rights",
      text: "Contact the school to get a copy of your data, or to have it corrected or deleted.",
    },
  },
  credits: {
    title: "Credits",
    piano: {
      title: "Piano sound",
      text: "Salamander Grand Piano V3, by Alexander Holm. Tierce uses one velocity layer, made mono, shortened and retuned to equal temperament.",
    },
    notation: {
      title: "Music symbols",
      text: "Bravura, © 2019 Steinberg Media Technologies GmbH.",
    },
    typefaces: {
      title: "Typefaces",
      text: "Inter, © 2020 The Inter Project Authors. Source Serif 4, © 2014 The Source Serif 4 Project Authors.",
    },
    software: {
      title: "Open-source software",
      text: "Tierce is built with React Native, Expo, React Navigation, Redux, Tonal, Ionicons and other free software. Our thanks go to their authors.",
    },
  },
} as const;
