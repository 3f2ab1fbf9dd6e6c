import type { correction as english } from '../en/correction';

export const correction: typeof english = {
  title: 'Pedir corrección',
  missingShiftTitle: 'Agregar un turno faltante',
  proposed: 'Propuesto',
  scheduled: 'Previsto %{times}',
  reasonHint: 'Tu encargado lo verá junto con las horas.',
  send: 'Enviar solicitud',
  sendRemoval: 'Pedir eliminar el registro',
  sent: 'Enviado a tu encargado',
  newShift: 'Turno nuevo',
  prefilled: 'Ya pusimos las horas que registró tu teléfono. Revísalas antes de enviar.',
  stillClockedIn: {
    title: 'Sigues en turno',
    message: 'Primero marca la salida. Después podrás corregir o eliminar este registro.',
    action: 'Ir a Hoy',
  },
  alreadyPending: {
    title: 'Ya hay una corrección pendiente',
    message: 'Para pedir otra cosa, primero retira esa solicitud.',
    action: 'Ver registro',
  },
  errors: {
    entryOpen: 'Sigues en turno. Primero marca la salida.',
    alreadyPending: 'Ya hay una corrección pendiente de este registro.',
    tooManyPending: 'Tienes 100 correcciones pendientes. Pide a tu encargado que las revise primero.',
  },
};
