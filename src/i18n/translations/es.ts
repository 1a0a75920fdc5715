import { formatCount } from '@/core/model/display';

import type { Strings } from './en';

// Model-translated. "Notary Public" stays in English: a notario is a lawyer in Latin America, and some states
// forbid a notary that word.

const NO_PARTY = 'Usted no pasa a ser parte de sus documentos.';

export const es: Strings = {
  language: 'Español',
  back: 'Atrás',
  cancel: 'Cancelar',
  done: 'Listo',
  step: (at, of) => `Paso ${at} de ${of}`,
  acts: {
    acknowledgment: 'Reconocimiento de firma',
    jurat: 'Firma bajo juramento',
    oath: 'Juramento',
    affirmation: 'Promesa solemne',
    copy_cert: 'Certificación de copia',
    signature_witnessing: 'Firma presenciada',
    proof: 'Prueba de firma por testigo',
    protest: 'Protesto',
    deposition: 'Declaración testimonial',
    fact_cert: 'Verificación de un hecho',
    event_cert: 'Certificación de un suceso',
    tangible_copy: 'Copia de un registro electrónico',
    marriage: 'Matrimonio',
    vin_check: 'Verificación del VIN',
    safe_deposit: 'Inventario de caja de seguridad',
  },

  signature: {
    instruction: 'Firme abajo con el dedo',
    markInstruction: 'Ponga su marca abajo',
    forSelf: 'En nombre propio',
    covers: (documents) =>
      documents === 0
        ? 'Va a firmar el registro del Notary Public.'
        : `Va a firmar el registro del Notary Public una sola vez por ${documents === 1 ? 'este documento' : `estos ${documents} documentos`}.`,
    records: {
      witness: `Su firma deja constancia de que confirmó la identidad de quien firma. ${NO_PARTY}`,
      mark_witness: `Su firma deja constancia de que vio a quien firma poner su marca. ${NO_PARTY}`,
      document_witness: `Su firma deja constancia de que estuvo presente como testigo. ${NO_PARTY}`,
      subscribing_witness:
        'Su firma deja constancia de que confirmó bajo juramento la firma de una persona ausente.',
      interpreter: `Su firma deja constancia de que sirvió de intérprete a quien firma. ${NO_PARTY}`,
      proxy: 'Su firma deja constancia de que firmó por otra persona, a petición de ella.',
      requester: 'Su firma deja constancia de que solicitó este trámite.',
    },
    pad: 'Espacio para firmar',
    hint: 'Firme aquí',
    markHint: 'Su marca, por ejemplo una X',
    byMark: 'Firmar con una marca',
    clear: 'Borrar',
    missing: 'Primero firme aquí, por favor.',
    markMissing: 'Primero ponga su marca aquí, por favor.',
    tooSmall: 'La firma es muy pequeña. Hágala más grande.',
    markTooSmall: 'La marca es muy pequeña. Hágala más grande.',
    addThumbprint: 'Agregar huella',
  },

  consent: {
    question: '¿Permite que se tome su huella digital?',
    next: 'A continuación se tomará su huella digital.',
    notice: (least) =>
      `Es la prueba de que fue usted quien firmó. Se guarda cifrada mientras se conserve el registro${least ? `: en ${least.state}, al menos ${formatCount(least.years, 'año')}` : ''}.`,
    agree: 'Acepto',
  },

  thumbprint: {
    fingers: {
      right_thumb: 'Pulgar derecho',
      left_thumb: 'Pulgar izquierdo',
      right_index: 'Índice derecho',
      left_index: 'Índice izquierdo',
      other: 'Otro dedo',
    },
    anyFinger: 'dedo',
    press: (finger) => `Ponga el ${finger} sobre el lector`,
    holdStill: 'No lo mueva hasta que aparezca la huella.',
    ink: (finger) => `Ponga el ${finger} en la tinta y luego en el papel`,
    thenPhotograph: 'Después, tome una foto de la huella.',
    stages: {
      connecting: 'Conectando con el lector',
      waiting: 'El lector está listo',
      receiving: 'Recibiendo la huella',
    },
    taken: 'Su huella quedó guardada',
    check: 'Si las líneas no se ven bien, repítala.',
    preview: 'Vista previa de la huella',
    retake: 'Repetir',
    read: 'Usar el lector',
    photograph: 'Tomar foto',
    finger: 'Dedo',
    takenWith: 'Método',
    methods: { reader: 'Lector Bluetooth', camera: 'Foto de una huella en tinta' },
    askNotary: 'Pida ayuda al Notary Public',
    faults: { no_finger: 'El lector no detectó el dedo. Apóyelo bien sobre el vidrio y no lo mueva.' },
  },

  noThumbprint: {
    button: 'Sin huella',
    question: '¿Por qué no se toma la huella?',
    deletes: 'Al indicar un motivo se borra la huella ya tomada.',
    reasons: { declined: 'No deseo darla', unable: 'Impedimento físico', noMeans: 'No hay lector ni tinta' },
    another: 'Otro motivo',
    reason: 'Motivo',
    missing: 'Escriba el motivo.',
    record: 'Guardar el motivo',
  },

  handBack: { thanks: 'Gracias', instruction: 'Por favor, devuelva el teléfono al Notary Public.' },
};
