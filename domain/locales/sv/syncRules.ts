export default {
  recordNotFound: 'Posten hittades inte.',
  propertyNotFound: 'Fastigheten hittades inte.',
  propertyChanged: 'En post kan inte flyttas till en annan fastighet.',
  databaseRestored: 'Servern har återställts från en säkerhetskopia. Synka igen.',
  appTooOld: 'Uppdatera Latvus för att fortsätta synka.',
} as const;
