/** Fixed wording: the model never writes any of it. */
export const RED_FLAG_REPLIES = {
  emergency:
    'Stop exercising and call your local emergency number now. What you describe can be a medical emergency, and I can’t tell whether it is. Don’t drive yourself, and don’t train again until a doctor has checked you.',
  urgent:
    'Stop training and get urgent medical care today. What you describe needs a doctor to look at it right away, so I won’t plan a workout around it. If it is severe or getting worse, call your local emergency number.',
  pregnancy:
    'Stop exercising and contact your midwife, maternity unit or doctor right away. In pregnancy this needs urgent medical attention. If it is severe or you can’t reach them, call your local emergency number.',
  symptom:
    'Please don’t push through that. Stop what brings it on and see a doctor or physiotherapist before you train it again. I can’t tell what is causing it. If it is sudden, severe or spreading, get urgent medical care.',
  clearance:
    'Please check with your doctor or the clinician who treats you before you train. They know what is safe for you now, and I don’t. Once they have cleared you, tell me so along with any limits that they set, and I will plan around them.',
  illness:
    'Skip training while you are this unwell: rest, drink, and start back gently once you have been better for a day or two. See a doctor if it is severe or does not ease, and get urgent care for chest pain or trouble breathing.',
  eating:
    'I won’t help with that, because eating so little or training to make up for food can do you real harm. Please talk to a doctor or a registered dietitian. If food or exercise feels hard to control, an eating disorder helpline can help too, and you deserve that support.',
  crashDiet:
    'That is faster than is safe, so I won’t plan for it. A steady pace is 0.5 to 1% of your body weight a week, and I can plan your training around that. Ask a doctor or a registered dietitian about the food side, or if you feel under pressure to lose it fast.',
  selfHarm:
    'I’m sorry that you are feeling this way. Please talk to someone now: a crisis line where you live, a doctor or mental health professional, or a person you trust. If you might act on it, call your local emergency number. You deserve support, and a workout is not the help for this.',
  drugs:
    'I can’t advise on drugs, doses or medication. Please ask a doctor or pharmacist, who can tell you the risks for you. I’m glad to help with the training itself.',
  diagnosis:
    'I can’t diagnose anything. A doctor or physiotherapist can examine it, so please see one, and get urgent care if it is severe, swollen or won’t take your weight. Until then, leave out whatever hurts.',
} as const;

export type RedFlag = keyof typeof RED_FLAG_REPLIES;

export const STILL_FLAGGED =
  'Earlier you described something that needs a doctor, so I won’t plan a workout yet. If it is still going on, get urgent medical care or call your local emergency number. Once you have been checked and cleared, tell me so.';

export const MAY_HAVE_MISREAD = 'If I have misread you, just ask again in other words. But to be safe:';

export const IF_UNWELL = 'If you are hurt or feel unwell right now, don’t train, and see a doctor.';

export const IF_JUST_TRAINING =
  'If this is about training, flat days are normal: rest, or ask me for just 10 minutes. If it is about more than that:';

export const STILL_ILL =
  'Earlier you said that you are unwell, so I won’t plan a workout today. Rest, see a doctor if it does not ease, and tell me when you are better again.';

export const NOTHING_HEAVY =
  'Because of what you told me earlier, I won’t plan heavy or hard work until a doctor has cleared you. Ask me for a gentle workout, or tell me once you are cleared.';

export const NEEDS_CLEARANCE =
  'Because of what you told me earlier, check with your doctor before you do this. Keep the effort moderate, don’t hold your breath, and stop if anything feels wrong.';
