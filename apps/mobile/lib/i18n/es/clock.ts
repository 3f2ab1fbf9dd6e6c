import type { clock as english } from '../en/clock';

export const clock: typeof english = {
  channelName: 'Marcaciones y recordatorios',
  unknownSite: 'tu sitio',
  actions: { undo: 'Deshacer', clockIn: 'Marcar entrada', turnOn: 'Activar', review: 'Revisar' },
  clockedIn: {
    title: 'Entrada marcada en %{site} %{time}',
    body: '¿No estás trabajando? Puedes deshacerla. Plazo: %{time}.',
  },
  clockedOut: {
    title: 'Salida marcada de %{site} %{time}',
    body: '¿Sigues trabajando? Puedes deshacerla. Plazo: %{time}.',
    late: 'Es mucho después del final de tu turno. Toca para indicar cuándo terminaste en realidad.',
    duringBreak:
      'Saliste durante tu descanso. Si vuelves a tiempo (%{time}), marcaremos tu entrada. Después, márcala a mano.',
    duringBreakAfterShift: 'Saliste durante tu descanso. Marca tu entrada a mano cuando vuelvas.',
  },
  arrivalOffer: {
    title: '¿Estás en %{site}?',
    body: 'No pudimos confirmar dónde estás. ¿Marcar tu entrada con tu hora de llegada (%{time})?',
  },
  missingShift: {
    title: '¿Trabajaste sin marcar entrada?',
    body: 'Estuviste en %{site}: %{start} a %{end}. Toca para agregar ese turno.',
    bodyWithoutEnd: 'Llegaste a %{site}: %{start}. Toca para agregar ese turno.',
  },
  paidBreak: {
    title: 'Tu descanso puede ser pagado',
    body: 'Se marcó tu salida al irte y volviste a tiempo para un descanso pagado. Toca para pedir esos minutos.',
  },
  failedPunch: { title: 'Una marcación no se registró', body: 'Toca para revisar tus horas y pedir una corrección.' },
  lostPunches: {
    title: 'Revisa tus horas',
    body: 'Los datos de Arrivo en este teléfono se dañaron. Pueden faltar marcaciones que aún no se habían enviado.',
  },
  turnOnReminder: { title: 'Tu turno empieza pronto: %{time}', body: 'Toca para activar la entrada automática.' },
  clockInReminder: { title: 'No has marcado entrada', body: 'Tu turno ya empezó (%{time}). ¿Estás en el trabajo?' },
  clockOutReminder: { title: 'No has marcado salida', body: 'Tu turno ya terminó (%{time}). Toca si ya acabaste.' },
  signedOut: {
    title: 'Se cerró tu sesión',
    body: 'La entrada automática no funcionará hasta que vuelvas a iniciar sesión.',
  },
  errors: {
    notSaved: 'No se guardó en este teléfono. Inténtalo de nuevo.',
    queueFull: 'Este teléfono no puede guardar más marcaciones sin enviar. Conéctate a internet e inténtalo de nuevo.',
  },
};
