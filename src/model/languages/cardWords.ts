import type { CardWords } from './language';

/** Further languages in Latin letters, of which only the labels of cards and forms are known. */
export const CARD_WORDS: Record<string, CardWords> = {
  Dutch: {
    months: `januari, februari, maart/maa/mrt, april, mei, juni, juli, augustus, september,
      oktober, november, december`,
    dateCues: {
      expiry: 'geldig tot, geldig tot en met, geldig t/m, verloopt op',
      end: 'einddatum, eindigt op',
      start: 'ingangsdatum, geldig van',
      issue: 'datum van afgifte, afgiftedatum',
      birth: 'geboortedatum',
    },
    kinds: {
      passport: 'paspoort',
      identityCard: 'identiteitskaart',
      residencePermit: 'verblijfstitel, verblijfsvergunning',
      drivingLicence: 'rijbewijs',
      insurance: 'polisblad, verzekeringsbewijs',
      lease: 'huurovereenkomst',
      payslip: 'loonstrook, salarisspecificatie',
    },
    ownNumber: 'documentnummer, polisnummer',
  },
  Polish: {
    dateCues: {
      expiry: 'termin ważności, data ważności, ważny do, ważna do, ważne do',
      issue: 'data wydania',
      birth: 'data urodzenia',
    },
    kinds: {
      passport: 'paszport',
      identityCard: 'dowód osobisty',
      residencePermit: 'karta pobytu',
      drivingLicence: 'prawo jazdy',
    },
    ownNumber: 'numer dokumentu',
  },
  'Czech and Slovak': {
    dateCues: {
      expiry: 'platnost do, platnosť do, dátum platnosti',
      issue: 'datum vydání, dátum vydania',
      birth: 'datum narození, dátum narodenia',
    },
    kinds: {
      passport: 'cestovní pas, cestovný pas',
      identityCard: 'občanský průkaz, občiansky preukaz',
      drivingLicence: 'řidičský průkaz, vodičský preukaz',
    },
    ownNumber: 'číslo dokladu',
  },
  'Croatian, Serbian and Slovene': {
    dateCues: {
      expiry: 'vrijedi do, važi do, velja do',
      issue: 'datum izdavanja, datum izdaje',
      birth: 'datum rođenja, datum rojstva',
    },
    kinds: {
      passport: 'putovnica, potni list',
      identityCard: 'osobna iskaznica, lična karta, osebna izkaznica',
      drivingLicence: 'vozačka dozvola, vozniško dovoljenje',
    },
  },
  Hungarian: {
    dateCues: { expiry: 'érvényességi idő', birth: 'születési idő' },
    kinds: {
      passport: 'útlevél',
      identityCard: 'személyazonosító igazolvány',
      drivingLicence: 'vezetői engedély',
    },
    ownNumber: 'okmányazonosító',
  },
  Romanian: {
    dateCues: {
      expiry: 'data expirării, valabil până la, valabilă până la',
      validity: 'valabilitate',
      issue: 'data eliberării, data emiterii',
      birth: 'data nașterii',
    },
    kinds: { identityCard: 'carte de identitate', drivingLicence: 'permis de conducere' },
  },
  'Danish, Norwegian and Swedish': {
    dateCues: {
      expiry: `gyldig til, udløbsdato, utløpsdato, giltig till, giltigt till, giltig t.o.m,
        giltigt t.o.m, sista giltighetsdag`,
      issue: 'udstedt, utstedt, utfärdat, utfärdad',
      birth: 'fødselsdato, födelsedatum',
    },
    kinds: { identityCard: 'identitetskort', drivingLicence: 'kørekort, førerkort, körkort' },
  },
  'Estonian and Finnish': {
    dateCues: {
      expiry: 'kehtiv kuni, viimeinen voimassaolopäivä',
      validity: 'voimassa',
      issue: 'välja antud, myönnetty',
      birth: 'sünniaeg, syntymäaika',
    },
    kinds: { identityCard: 'isikutunnistus, henkilökortti', drivingLicence: 'juhiluba, ajokortti' },
  },
  Turkish: {
    dateCues: {
      expiry: 'son geçerlilik, geçerlilik tarihi',
      end: 'bitiş tarihi',
      start: 'başlangıç tarihi',
      birth: 'doğum tarihi',
    },
    kinds: { passport: 'pasaport', identityCard: 'kimlik kartı', drivingLicence: 'sürücü belgesi' },
    ownNumber: 'seri no',
  },
  'Indonesian and Malay': {
    months: `januari, februari, maret, april, mei, juni, juli, agustus, september, oktober,
      november, desember`,
    dateCues: {
      expiry: `berlaku hingga, berlaku s/d, berlaku sampai, habis berlaku, sah sehingga,
        tarikh tamat`,
      validity: 'masa berlaku, tempoh',
      birth: 'lahir',
    },
    kinds: {
      identityCard: 'kartu tanda penduduk, kad pengenalan',
      drivingLicence: 'surat izin mengemudi, lesen memandu',
    },
    ownNumber: 'nik',
  },
};
