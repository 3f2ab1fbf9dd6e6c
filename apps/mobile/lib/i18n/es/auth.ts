import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Arrivo',
  tagline: 'Tú solo llega. Nosotros llevamos el tiempo.',
  sessionEnded: 'Se cerró tu sesión. Vuelve a entrar o pregunta a tu encargado si cambió tu acceso.',
  email: {
    title: 'Inicia sesión',
    message: 'Usa el correo al que te invitó tu empresa. Te enviaremos un código.',
    label: 'Correo',
    placeholder: 'nombre@ejemplo.com',
    invalid: 'Escribe un correo como nombre@ejemplo.com.',
    submit: 'Enviar código',
    haveCode: 'Ya tengo un código',
    noInvitationHint: '¿No tienes invitación? Pídela a tu encargado.',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Escribe el código de 6 dígitos que enviamos a',
    label: 'Código',
    incomplete: 'Escribe los 6 dígitos.',
    submit: 'Iniciar sesión',
    changeEmail: 'Usar otro correo',
    resend: 'Enviar otro código',
    resendIn: 'Reenviar en %{time}',
    resent: 'Te enviamos un código nuevo.',
  },
  organization: {
    title: 'Elige tu empresa',
    message: 'Más de una invitó a este correo. Ninguna sabe de las demás.',
  },
  errors: {
    noInvitation: 'No hay una invitación activa para este correo.',
    mailUnavailable: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
    rateLimited: 'Se pidieron demasiados códigos. Inténtalo de nuevo en %{duration}.',
    wrongCode: {
      one: 'El código no es correcto. Queda 1 intento.',
      other: 'El código no es correcto. Quedan %{count} intentos.',
    },
    codeExpired: 'Este código ya no sirve. Pide uno nuevo.',
  },
  unsent: {
    title: { one: '1 marcación no se envió', other: '%{count} marcaciones no se enviaron' },
    message: 'Inicia sesión como %{name} para enviar estas horas, o compártelas con tu encargado.',
    kinds: {
      in: 'Entrada',
      out: 'Salida',
      breakStart: 'Inicio de descanso',
      breakEnd: 'Fin de descanso',
      undo: 'Marcación deshecha',
    },
    share: 'Compartir',
    shareHeading: 'Marcaciones de %{name} en Arrivo que no se enviaron (%{timezone}):',
    discard: 'Descartar',
    discardConfirm: 'Descartar marcaciones',
    discardTitle: '¿Descartar estas marcaciones?',
    discardMessage: 'Se borrarán de este teléfono y no contarán en las horas de nadie.',
    otherMemberTitle: '¿Descartar las marcaciones sin enviar?',
    otherMemberMessage:
      'Este teléfono tiene marcaciones de %{name} sin enviar. Si entras con otra cuenta, se borrarán.',
    otherMemberConfirm: 'Descartar y entrar',
  },
};
