export default {
  file: {
    damaged: 'Filen är avkortad eller skadad. Ladda ned eller exportera den igen.',
    colorImage: 'Filen är en färgbild, inte höjddata. Trädhöjd kräver en GeoTIFF med ett band och höjder i meter.',
    compression: 'TIFF-komprimering {{compression}} stöds inte. Spara filen med Deflate.',
    dataType: 'Filens datatyp stöds inte. Spara den som Byte eller Float32.',
    blockTooLarge: 'Filen är komprimerad i delar på över 256 MB. Spara den som en GeoTIFF med rutor.',
    tooManyPixels: 'Ett raster kan ha högst 4 miljarder pixlar och en miljon per sida. Dela upp det i kartblad.',
    coordinateMismatch: 'Filens koordinater passar inte dess koordinatsystem. Vilket system använder den?',
    unknownCoordinateSystem: 'Filens koordinatsystem är lokalt eller okänt. Vilket standardsystem använder den?',
    antimeridian: 'Rastret korsar den 180:e meridianen. Dela det där och lägg till båda delarna.',
    pixelsTooSmall: 'Filens pixlar är under 1 cm breda. Kontrollera koordinatsystemet eller sampla om filen.',
    notGeoreferenced:
      'Filen saknar koordinatsystem och läge. Välj den tillsammans med sin world-fil (.tfw eller .j2w).',
    colorSpace: 'Filens färgrymd stöds inte. Spara den som RGB.',
    tooManyTiles: 'Ett kartlager kan ha högst 2 miljoner kartrutor. Dela upp filen i kartblad och lägg till dem.',
    diskFull: 'Servern har för lite ledigt diskutrymme för det här kartlagret.',
    emptyArchive: 'Arkivet har inga kartrutor.',
    emptyRaster: 'Alla pixlar i filen är tomma.',
    unknownFormat: 'Filen är inte en GeoTIFF-, JPEG 2000-, GeoPackage-, MBTiles-, PMTiles-, LAS- eller LAZ-fil.',
    notHeights:
      'Filen innehåller bilder eller kartrutor, inte höjder. Trädhöjd kräver laserdata eller ett trädhöjdsraster som GeoTIFF.',
    bareImage:
      'En PNG- eller JPEG-bild saknar koordinatsystem och läge. Välj den tillsammans med sin world-fil (.pgw eller .jgw).',
    unknownDatabase: 'Databasen är varken en MBTiles-fil eller ett GeoPackage.',
    vectorTiles:
      'De här vektorrutorna kan inte ritas. En vektorkarta måste vara en PMTiles-fil från Protomaps, version 4.',
    implausibleHeights:
      'Filen har värden upp till {{maxValue, number}}, för mycket för trädhöjder i meter. Vilken enhet har de?',
    missingCoordinateSystem: 'Filen anger inte sitt koordinatsystem. Vilket använder den?',
    worldFile: 'World-filen måste ha sex tal, ett på varje rad.',
    rasterCount:
      'Filen innehåller {{rasterCount}} georefererade raster, och ett kartlager skapas av ett. Packa upp eller exportera dem och välj alla filer på en gång.',
    encrypted: 'Arkivet är lösenordsskyddat. Packa upp det först.',
    jpeg2000Variant:
      'En JPEG 2000-fil måste vara grå eller RGB, under 2 GB och indelad i rutor om den är över 64 megapixlar. Exportera den här som GeoTIFF.',
    vectorKind: 'Filen är en vektorkarta, inte en flygbild. Lägg till den som bakgrundskarta.',
    coordinatesInFeet: 'Filens koordinater är i fot, och den anger inte höjdernas enhet. Vilken enhet har de?',
    zeroIsNoData:
      'Filen markerar 0 som saknade data. Om 0 är öppen mark blir medelhöjderna för höga utan den. Vad betyder 0?',
    terrain:
      'Det här är en terräng- eller ytmodell: värdena går från {{minValue, number}} till {{maxValue, number}}, långt från 0. Trädhöjd kräver ett trädhöjdsraster mätt från marken.',
    possibleTerrain:
      'Värdena går jämnt från {{minValue, number}} till {{maxValue, number}}, som terräng och inte som träd. Är de trädhöjder över marken?',
    inFile: '{{fileName}}: {{reason}}',
    noPoints: 'Filen har inga punkter.',
    noGroundPoints:
      'Ingen punkt i filen är klassad som mark, så trädhöjden kan inte mätas. Be leverantören om markklassade laserdata.',
    lazVariant: 'LAZ-filen har vågformsdata eller en mycket gammal komprimering. Konvertera den till LAS först.',
    notLaserScan: 'Det här är ingen LAS- eller LAZ-fil. Ladda ned den igen eller utelämna den.',
    scanKind: 'Det här är laserdata. Lägg till dem som ett trädhöjdslager.',
    scanInDegrees: 'Punkterna är angivna i grader. Be om laserdata i ett nationellt plansystem eller i UTM.',
    mixedSystems:
      'Dess koordinatsystem eller höjdenhet skiljer sig från de andra filernas. Lägg till den som ett eget kartlager.',
    scanTooWide:
      'Filerna ligger för långt från varandra för ett kartlager. Lägg till varje område, högst cirka 50 km brett, för sig.',
    timeout: 'Det tog för lång tid att läsa filen. Försök igen senare eller dela upp den i mindre filer.',
    quotaExceeded:
      'Teamets lagringsutrymme ({{quotaGibibytes}} GB) räcker inte. Ta bort gamla flygningar eller kartlager, eller be den som sköter servern om mer.',
  },
  serverFailure: 'Servern kunde inte bearbeta filen. Försök igen senare.',
  notFound: 'Kartlagret har ersatts eller tagits bort.',
  sharedLayer: 'Bara serverns driftansvarige kan ändra ett gemensamt kartlager.',
  missionLayer: 'Ett ortofoto hör till sin flygning. Radera flygningen för att ta bort det.',
  kindMismatch: 'Ett kartlager kan bara ersättas med ett av samma typ.',
  fileTooLarge: 'En kartlagerfil kan vara högst 4 GB. Dela upp den i kartblad och lägg till dem.',
  invalidKind: 'Typen måste vara basemap, satellite eller treeHeight.',
  invalidDate: 'Skriv datumet som år-månad-dag, till exempel 2024-06-15.',
  futureDate: 'Datumet kan inte ligga i framtiden.',
  missingScanDate: 'Ett trädhöjdslager behöver skanningens datum.',
  attribution: 'Källangivelse',
  invalidCrs: 'Skriv systemets EPSG-kod, till exempel 3006.',
  uploadExpired: 'Servern har inte filen längre. Tryck på Ersätt och ladda upp den igen.',
  sourceUnavailable: 'Karttjänsten bakom kartlagret svarar inte. Försök igen senare.',
  processing: 'Kartlagret håller på att ersättas. Ändra det när den nya versionen är klar.',
  canopyNotRegistered:
    'Den senaste skanningen eller flygningen stämmer inte överens med den föregående: för lite av skogen är likadan i båda, som efter en svår storm. Inga skador föreslås där, så kontrollera området själv.',
  propertyNotFound: 'Fastigheten hittades inte.',
  partExpired: 'Servern har inte längre alla skanningens filer. Ladda upp dem igen.',
} as const;
