export default {
  recordNotFound: 'Tietuetta ei löytynyt.',
  propertyNotFound: 'Tilaa ei löytynyt.',
  propertyChanged: 'Tietuetta ei voi siirtää toiselle tilalle.',
  databaseRestored: 'Palvelin on palautettu varmuuskopiosta. Synkronoi uudelleen.',
  appTooOld: 'Päivitä Latvus, jotta synkronointi jatkuu.',
  pushTooLarge: 'Muutokset koskevat liian suurta tietomäärää kerralla. Lähetä vähemmän muutoksia kerrallaan.',
  tooComplex: 'Palvelin ei ehtinyt käsitellä tätä. Vähennä rajojen pisteitä tai tee vähemmän muutoksia kerrallaan.',
} as const;
