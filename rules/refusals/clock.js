// Status 0 marks a refusal that only the phone makes.
export default {
  no_site: {
    status: 422,
    en: 'You have no work site yet. Ask your manager to assign you one.',
    es: 'Aún no tienes un lugar de trabajo. Pide a tu gerente que te asigne uno.',
  },
  browser_not_allowed: {
    status: 403,
    en: 'Your employer doesn’t take clock-ins from a browser. Use the phone app, or ask your manager to record your start.',
    es: 'Tu empresa no acepta entradas desde un navegador. Usa la app del teléfono o pide a tu gerente que registre tu inicio.',
  },
  outside_site: {
    status: 422,
    en: 'You are {{distance}} from {{site}}. Move within {{radius}} to clock in.',
    es: 'Estás a {{distance}} de {{site}}. Acércate a menos de {{radius}} para marcar la entrada.',
  },
  site_not_yours: {
    status: 0,
    en: 'You are at {{site}}. Ask your manager to add it to your sites.',
    es: 'Estás en {{site}}. Pide a tu gerente que lo agregue a tus lugares de trabajo.',
  },
  weak_fix: {
    status: 422,
    en: 'Your position is only known to within {{accuracy}}. Wait a moment for a better fix, or move near a window.',
    es: 'Tu ubicación tiene un margen de {{accuracy}}. Espera un momento a que mejore o acércate a una ventana.',
  },
  location_denied: {
    status: 0,
    en: 'Punchwell needs your location to confirm that you are at work. In your phone’s settings, turn location on and allow it for Punchwell.',
    es: 'Punchwell necesita tu ubicación para confirmar que estás en el trabajo. En los ajustes del teléfono, activa la ubicación y permítela para Punchwell.',
  },
  location_restricted: {
    status: 0,
    en: 'This phone keeps apps from using its location. Screen Time, or whoever manages the phone, can lift that.',
    es: 'Este teléfono impide que las apps usen su ubicación. Se cambia en Tiempo en pantalla, o lo cambia quien administra el teléfono.',
  },
  location_approximate: {
    status: 0,
    en: 'An approximate location can’t show that you are at work. Turn on precise location in your phone’s settings.',
    es: 'Una ubicación aproximada no confirma que estás en el trabajo. Activa la ubicación precisa en los ajustes del teléfono.',
  },
  location_off: {
    status: 0,
    en: 'Location is switched off on this phone. Turn it on and try again.',
    es: 'La ubicación está desactivada en este teléfono. Actívala e inténtalo de nuevo.',
  },
  location_timeout: {
    status: 0,
    en: 'Your phone couldn’t find its position. Move near a window or step outside, then try again.',
    es: 'Tu teléfono no encontró su ubicación. Acércate a una ventana o sal al exterior e inténtalo de nuevo.',
  },
  camera_denied: {
    status: 0,
    en: 'Punchwell needs the camera to confirm that it is you. Allow it in your phone’s settings.',
    es: 'Punchwell necesita la cámara para confirmar que eres tú. Permítela en los ajustes del teléfono.',
  },
  camera_restricted: {
    status: 0,
    en: 'This device has no camera that apps may use. If it has one, Screen Time or whoever manages the device can allow it.',
    es: 'Este dispositivo no tiene una cámara que las apps puedan usar. Si tiene una, se permite en Tiempo en pantalla, o la permite quien lo administra.',
  },
  camera_failed: {
    status: 0,
    en: 'The camera didn’t take the photo. Close other apps that use it and try again.',
    es: 'La cámara no tomó la foto. Cierra otras apps que la usen e inténtalo de nuevo.',
  },
  punch_not_saved: {
    status: 0,
    en: 'This phone couldn’t save the punch. Free up some storage and try again.',
    es: 'Este teléfono no pudo guardar la marcación. Libera espacio e inténtalo de nuevo.',
  },
  punch_undecided: {
    status: 0,
    en: 'Your last punch didn’t go through. Save it or discard it first.',
    es: 'Tu última marcación no se envió. Guárdala o descártala primero.',
  },
  photo_too_large: {
    status: 413,
    en: 'The photo is larger than 200 KB. Take it again.',
    es: 'La foto pesa más de 200 KB. Tómala de nuevo.',
  },
  photo_unreadable: {
    status: 422,
    en: 'The photo is missing, incomplete or not a JPEG. Take it again.',
    es: 'La foto falta, está incompleta o no es un JPEG. Tómala de nuevo.',
  },
  photo_no_face: {
    status: 422,
    en: 'No face was found. Fit your face inside the oval, and lower any mask.',
    es: 'No se encontró un rostro. Centra tu cara en el óvalo y bájate la mascarilla.',
  },
  photo_several_faces: {
    status: 422,
    en: 'There is more than one face in the photo. Take it on your own.',
    es: 'Hay más de un rostro en la foto. Tómala sin nadie más.',
  },
  photo_too_dark: {
    status: 422,
    en: 'The photo is too dark. Face a light and take it again.',
    es: 'La foto está muy oscura. Ponte de cara a la luz y tómala de nuevo.',
  },
  photo_blurred: {
    status: 422,
    en: 'The photo is blurred. Wipe the lens, hold still and take it again.',
    es: 'La foto está borrosa. Limpia el lente, no te muevas y tómala de nuevo.',
  },
  photo_unclear: {
    status: 422,
    en: 'Your face isn’t clear enough. Look straight at the camera, without a mask or sunglasses.',
    es: 'Tu rostro no se ve con claridad. Mira de frente a la cámara, sin mascarilla ni gafas de sol.',
  },
  no_turn: {
    status: 422,
    en: 'Look straight at the camera first. When the arrows appear, turn your head to either side and keep it there.',
    es: 'Primero mira de frente a la cámara. Cuando aparezcan las flechas, gira la cabeza hacia un lado y mantenla así.',
  },
  face_no_match: {
    status: 0,
    en: 'That face doesn’t match your enrolled photo. Tries left: {{attemptsLeft}}.',
    es: 'Ese rostro no coincide con tu foto registrada. Intentos restantes: {{attemptsLeft}}.',
  },
  face_locked: {
    status: 423,
    en: 'Clock-in is locked after three failed face checks. Try again in {{minutes}} min.',
    es: 'La entrada se bloqueó tras tres verificaciones faciales fallidas. Inténtalo de nuevo en {{minutes}} min.',
  },
  face_not_enrolled: {
    status: 409,
    en: 'Enrol your face before you clock in, or ask your manager to turn the face check off.',
    es: 'Registra tu rostro antes de marcar la entrada o pide a tu gerente que desactive la verificación facial.',
  },
  face_check_needed: {
    status: 409,
    en: 'Clocking in needs a face check that passed in the last 5 minutes. Try again.',
    es: 'Para marcar la entrada hace falta una verificación facial de los últimos 5 minutos. Inténtalo de nuevo.',
  },
  face_consent_outdated: {
    status: 422,
    en: 'The consent text has changed. Update Punchwell and enrol again.',
    es: 'El texto de consentimiento cambió. Actualiza Punchwell y vuelve a registrar tu rostro.',
  },
  face_erased: {
    status: 409,
    en: 'Your face data was erased after this photo was taken, so the photo was not kept.',
    es: 'Tus datos faciales se borraron después de tomar esta foto, así que no se guardó.',
  },
  face_busy: {
    status: 503,
    en: 'Many people are clocking in right now. Try again in a moment.',
    es: 'Muchas personas están marcando la entrada ahora. Inténtalo de nuevo en un momento.',
  },
  face_unavailable: {
    status: 503,
    en: 'The face check didn’t finish. Try again in a moment.',
    es: 'La verificación facial no terminó. Inténtalo de nuevo en un momento.',
  },
  already_clocked_in: {
    status: 409,
    en: 'You are already clocked in.',
    es: 'Ya marcaste la entrada.',
  },
  already_on_break: {
    status: 409,
    en: 'You are already on a break.',
    es: 'Ya estás en un descanso.',
  },
  not_on_break: {
    status: 409,
    en: 'You are not on a break.',
    es: 'No estás en un descanso.',
  },
  too_many_breaks: {
    status: 409,
    en: 'This shift has as many breaks as one can hold. Clock out instead, and clock in when you are back.',
    es: 'Este turno ya no admite más descansos. Marca la salida y vuelve a marcar la entrada al regresar.',
  },
  shift_ended: {
    status: 409,
    en: 'This shift has already ended. If its times are wrong, request a correction from your timesheet.',
    es: 'Este turno ya terminó. Si sus horas no son correctas, pide una corrección desde tu registro de horas.',
  },
  receipt_unreadable: {
    status: 422,
    en: 'That receipt is damaged, or is not from this server.',
    es: 'Ese comprobante está dañado o no es de este servidor.',
  },
  client_id_used: {
    status: 409,
    en: 'That clientId already belongs to a different punch.',
    es: 'Ese clientId ya pertenece a otra marcación.',
  },
};
