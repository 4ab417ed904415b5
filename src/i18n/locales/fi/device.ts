export default {
  photoAccess: {
    title: 'Kuvien käyttö on estetty',
    message: 'Jotta voit lisätä kuvia, salli Latvukselle kameran ja kuvien käyttö puhelimen asetuksissa.',
    confirm: 'Avaa asetukset',
    cancel: 'Ei nyt',
  },
  bytes: {
    kilo: '{{value}} kt',
    mega: '{{value}} Mt',
    giga: '{{value}} Gt',
  },
  errors: {
    connectionFailed: 'Palvelimeen ei saada yhteyttä. Tarkista verkkoyhteys ja yritä uudelleen.',
    payloadTooLarge: 'Tämä on suurempi kuin palvelin hyväksyy.',
    unexpectedReply: 'Palvelin antoi odottamattoman vastauksen ({{status}}). Yritä myöhemmin uudelleen.',
    unknown: 'Jokin meni vikaan. Yritä uudelleen.',
    sessionExpired: 'Istuntosi on päättynyt. Kirjaudu uudelleen.',
    writeFailed: 'Tallennus puhelimeen epäonnistui. Vapauta tallennustilaa ja yritä uudelleen.',
    newerStorage: 'Puhelimen tiedot on tallennettu uudemmalla Latvuksen versiolla. Päivitä sovellus avataksesi ne.',
    photoMissing: 'Tätä kuvaa ei ole vielä lähetetty.',
    photoTooLarge: 'Kuva voi olla enintään {{maxMegabytes}} Mt.',
    documentTooLarge: 'Asiakirja on liian suuri puhelimen tulostettavaksi. Tee se pienemmästä määrästä kohteita.',
  },
  track: {
    locationDisabled: 'Sijainti on pois päältä tässä puhelimessa. Kytke se päälle, jotta voit tallentaa jäljen.',
    notificationTitle: 'Jälkeä tallennetaan',
    notificationBody: 'Lopeta tallennus Latvuksessa.',
  },
} as const;
