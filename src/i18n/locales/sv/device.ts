export default {
  photoAccess: {
    title: 'Åtkomsten till foton är avstängd',
    message: 'Ge Latvus åtkomst till kameran och dina foton i telefonens inställningar för att lägga till foton.',
    confirm: 'Öppna inställningar',
    cancel: 'Inte nu',
  },
  bytes: {
    kilo: '{{value}} kB',
    mega: '{{value}} MB',
    giga: '{{value}} GB',
  },
  errors: {
    connectionFailed: 'Servern går inte att nå. Kontrollera anslutningen och försök igen.',
    payloadTooLarge: 'Det här är större än servern tar emot.',
    unexpectedReply: 'Servern gav ett oväntat svar ({{status}}). Försök igen senare.',
    unknown: 'Något gick fel. Försök igen.',
    sessionExpired: 'Din session har gått ut. Logga in igen.',
    writeFailed: 'Det gick inte att spara i telefonen. Frigör lagringsutrymme och försök igen.',
    newerStorage: 'Telefonens data har sparats av en nyare version av Latvus. Uppdatera appen för att öppna dem.',
    photoMissing: 'Det här fotot har inte laddats upp ännu.',
    photoTooLarge: 'Ett foto får vara högst {{maxMegabytes}} MB.',
    documentTooLarge: 'Dokumentet är för stort för att telefonen ska kunna skriva ut det. Skapa det från färre poster.',
  },
  track: {
    locationDisabled: 'Platstjänster är avstängda i telefonen. Slå på dem för att gå ett spår.',
    notificationTitle: 'Ditt spår spelas in',
    notificationBody: 'Öppna Latvus för att avsluta det.',
  },
} as const;
