export const declaration = {
  declaration: {
    title: 'Pre-access',
    progress: '{{value}} of {{of}} answered',
    groups: { symptoms: 'Symptoms', exposure: 'Exposure', fitness: 'Fitness' },
    questions: {
      fever: 'In the past 24 hours, have you had a fever or chills?',
      respiratory:
        'In the past 24 hours, have you had a new cough, a sore throat or unusual trouble breathing?',
      stomach: 'In the past 24 hours, have you had vomiting or diarrhoea?',
      chest_or_faint: 'In the past 24 hours, have you had chest pain, fainting or unexplained dizziness?',
      infectious_contact:
        'In the past 7 days, and not since cleared by site health, have you lived with or cared for someone told to isolate?',
      hazard_exposure:
        'In the past 7 days, and not since cleared by site health, have you been exposed to harmful fumes, dust or chemicals without protection?',
      fit_for_duty:
        'Thinking of sleep, injury, stress, medicines, alcohol and drugs, are you fit to work safely today?',
    },
    topics: {
      fever: 'Fever or chills',
      respiratory: 'Cough, sore throat or trouble breathing',
      stomach: 'Vomiting or diarrhoea',
      chest_or_faint: 'Chest pain, fainting or dizziness',
      infectious_contact: 'Contact with someone told to isolate',
      hazard_exposure: 'Fumes, dust or chemicals without protection',
      fit_for_duty: 'Fit to work safely',
    },
    unfit: 'Not fit to work safely today',
    noteLabel: 'Note',
    unanswered: 'Answer this question to continue',
    note: 'Anything site health should know?',
    noteHint: 'Optional. Guards never see this or your answers.',
    summaryYes: 'You answered Yes to: {{topics}}',
    summaryNone: 'You answered Yes to nothing',
    summaryUnfit: 'You answered No to being fit to work safely.',
    summaryLeft_one: '1 question is left.',
    summaryLeft_other: '{{count}} questions are left.',
    submit: 'Submit',
    replaces: 'This replaces the declaration you filed earlier today',
    emergency: 'This can be an emergency',
    emergencyAdvice: 'If it is happening now, call for emergency help at once. Do not drive.',
    callEmergency: 'Call emergency',
    callHealth: 'Call site health',
    contactHealth: 'Contact site health',
    referredUnsent: 'Site health has not been told yet. Contact them yourself now.',
    because: 'You reported',
    next: 'What happens next',
    nextStay:
      'Do not start work. The gate will not admit you today. If you are on site, stop and tell your supervisor.',
    nextTold: 'Your answers are with site health, who will follow up with you.',
    nextTomorrow:
      'A referral cannot be replaced or overridden, so there is no form today. You can declare again after midnight.',
    forDay: 'For',
    completedAt: 'Completed at',
    showCredential: 'Show my credential',
    update: 'Update my declaration',
    updateHint: 'Feeling different? An update replaces the earlier declaration.',
  },
} as const;
