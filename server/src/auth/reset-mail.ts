import {RESET_CODE_LIFE_MIN, type Language} from '@midmar/core';
import type {SendMailOptions} from 'nodemailer';

const WORDING = {
  en: {
    direction: 'ltr',
    subject: 'Your Midmar password reset code',
    lead: 'Enter this code in Midmar to set a new password:',
    close: `It works once, for ${RESET_CODE_LIFE_MIN} minutes. If you did not ask for it, ignore this mail: your password stays as it is.`,
  },
  ar: {
    direction: 'rtl',
    subject: 'رمز استعادة كلمة المرور في مضمار',
    lead: 'أدخل هذا الرمز في تطبيق مضمار لتعيين كلمة مرور جديدة:',
    close: `الرمز صالح لمرة واحدة ولمدة ${RESET_CODE_LIFE_MIN} دقيقة. إن لم تطلبه فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.`,
  },
} satisfies Record<Language, object>;

/** Margins and not spaces, so that one press still selects the whole code. */
const inFours = (code: string) =>
  code.replace(/\d{4}/g, '<span style="margin:0 4px">$&</span>');

/** Holds nothing that a user typed, since anyone can register any address. */
export const resetMail = (
  language: Language,
  code: string,
): SendMailOptions => {
  const {direction, subject, lead, close} = WORDING[language];
  return {
    subject,
    text: [lead, code, close].join('\n\n'),
    html: `<div lang="${language}" dir="${direction}"><p>${lead}</p><h1><span dir="ltr">${inFours(code)}</span></h1><p>${close}</p></div>`,
  };
};
