export default {
  recordNotFound: 'Tietuetta ei löytynyt.',
  propertyNotFound: 'Tilaa ei löytynyt.',
  propertyChanged: 'Tietuetta ei voi siirtää toiselle tilalle.',
  databaseRestored: 'Palvelin on palautettu varmuuskopiosta. Synkronoi uudelleen.',
  appTooOld: 'Päivitä Latvus, jotta synkronointi jatkuu.',
} as const;
