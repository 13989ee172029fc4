import { SIGN_IN_CODE_LIFETIME_MS } from '../shared/limits.js';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60000;

const TEXT_BY_LOCALE = {
  en: {
    subject: 'Your Tillthen sign-in code',
    instruction: 'Enter this code in Tillthen to sign in:',
    validity: `It works once and expires in ${LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    disclaimer: 'If you didn’t ask for a code, you can ignore this email.',
  },
  fr: {
    subject: 'Ton code de connexion Tillthen',
    instruction: 'Saisis ce code dans Tillthen pour te connecter :',
    validity: `Il ne sert qu’une fois et expire dans ${LIFETIME_MINUTES} minutes. Ne le communique à personne.`,
    disclaimer: 'Si tu n’as pas demandé de code, tu peux ignorer cet e-mail.',
  },
  es: {
    subject: 'Tu código para iniciar sesión en Tillthen',
    instruction: 'Escribe este código en Tillthen para iniciar sesión:',
    validity: `Solo sirve una vez y caduca en ${LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
    disclaimer: 'Si no pediste un código, puedes ignorar este correo.',
  },
  ar: {
    subject: 'رمز تسجيل الدخول إلى Tillthen',
    instruction: 'أدخل هذا الرمز في Tillthen لتسجيل الدخول:',
    validity: `يُستخدم الرمز مرة واحدة وتنتهي صلاحيته بعد ${LIFETIME_MINUTES} دقائق. لا تشاركه مع أي شخص.`,
    disclaimer: 'إذا لم تطلب رمزًا، يمكنك تجاهل هذه الرسالة.',
  },
};

export const buildSignInCodeMail = (locale, code) => {
  const { subject, instruction, validity, disclaimer } = TEXT_BY_LOCALE[locale];
  return { subject, text: [instruction, code, validity, disclaimer].join('\n\n') };
};
