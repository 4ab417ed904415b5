export default {
  recordNotFound: 'Posten hittades inte.',
  propertyNotFound: 'Fastigheten hittades inte.',
  propertyChanged: 'En post kan inte flyttas till en annan fastighet.',
  databaseRestored: 'Servern har återställts från en säkerhetskopia. Synka igen.',
  appTooOld: 'Uppdatera Latvus för att fortsätta synka.',
  pushTooLarge: 'Ändringarna berör för mycket data på en gång. Skicka färre ändringar åt gången.',
  tooComplex: 'Servern hann inte behandla detta. Använd figurer med färre punkter eller gör färre ändringar åt gången.',
} as const;
