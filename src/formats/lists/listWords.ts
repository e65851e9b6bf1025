import type { DefaultCategory } from '@/model/category';
import type { Phrases } from '@/model/languages';

// The words of lists, beside the labels that reading knows from pages. In each entry English comes
// first, then Spanish, French, German, Italian, Portuguese and Russian.

/** For each kind of column, its surest names first. */
export const COLUMN_NAMES = {
  title: [
    `title, document name, document title, name of document, item name, product name,
      título, nombre del documento, titre, intitulé, nom du document, titel, dokumentname,
      bezeichnung, titolo, nome documento, nome do documento, название, наименование,
      название документа, наименование документа, заголовок`,
    `document, documents, doc, item, product, what, subject, asset, device, appliance, equipment,
      subscription, documento, producto, artículo, concepto, produit, libellé, désignation, objet,
      dokument, produkt, gegenstand, gerät, artikel, was, prodotto, oggetto, produto, документ, товар`,
    'name, nombre, nom, nome',
    `policy, contract, certificate, certification, licence, license, insurance, permit, service,
      póliza, contrato, certificado, seguro, contrat, assurance, vertrag, versicherung, zertifikat,
      contratto, polizza, apólice, договор, полис, course, training, qualification, curso,
      formación, formation, habilitation, certificat, abonnement, schulung, kurs, nachweis, abo,
      corso, attestato, certificato, treinamento, formação, удостоверение, сертификат, курс,
      document type, type of document,
      tipo de documento, type de document, dokumentart, dokumenttyp, tipo di documento,
      tipo documento, тип документа, вид документа`,
    'description, descripción, beschreibung, descrizione, descrição, описание, имя',
  ],
  category: [
    'category, categories, categoría, catégorie, kategorie, rubrik, категория',
    `document type, doc type, type of document, type, kind, group, folder, tipo de documento, tipo,
      grupo, type de document, rubrique, dokumentart, dokumenttyp, typ, art, gruppe, tipologia,
      tipo di documento, tipo documento, тип документа, вид документа, тип, вид, группа, раздел`,
  ],
  expiryDate: [
    `due, due date, due on, deadline, renew, caducidad, échéance, fälligkeit, fällig, fällig am,
      frist, scadenza, validade, prazo, срок, срок действия, годен до, runs out,
      good till, best before`,
  ],
  startDate: ['purchase time, purchased time, date issued, issued on'],
  term: [
    `term, duration, length, warranty, guarantee, duración, plazo, garantía, durée, garantie, dauer,
      laufzeit, gewährleistung, durata, garanzia, duração, prazo, срок, гарантия,
      minimum term, contract length, warranty length, mindestlaufzeit, permanencia`,
  ],
  noticePeriod: [
    `notice, notice period, cancellation notice, cancellation period, preaviso, plazo de preaviso,
      préavis, délai de préavis, kündigungsfrist, preavviso, aviso prévio, pré aviso,
      срок уведомления`,
  ],
  number: [
    `serial, reference, ref, s n, policy, referencia, número de serie, référence, referenz,
      aktenzeichen, riferimento, серия и номер, серийный номер`,
  ],
  issuer: [
    `issuer, issued by, issuing authority, issuing body, authority, emisor, expedido por,
      emitido por, organismo, entidad, émetteur, délivré par, autorité, organisme, aussteller,
      ausgestellt von, behörde, ausstellende behörde, emittente, rilasciato da, ente, emissor,
      órgão emissor, entidade, кем выдан, кем выдано, выдал, орган`,
    `provider, insurer, insurance company, carrier, manufacturer, company, organisation,
      organization, correspondent, proveedor, aseguradora, compañía, empresa, fabricante,
      fournisseur, assureur, fabricant, société, anbieter, versicherer, gesellschaft, hersteller,
      firma, vertragspartner, fornitore, compagnia, produttore, azienda, fornecedor, seguradora,
      компания, организация, страховщик, производитель, поставщик`,
    `vendor, supplier, seller, retailer, store, shop, purchase from, purchased from, brand, tienda,
      vendedor, marca, magasin, vendeur, marque, händler, marke, negozio, venditore, loja, магазин,
      продавец`,
  ],
  belongsTo: [
    `belongs to, owner, holder, policyholder, policy holder, person, who, whose, family member,
      member, employee, employee name, full name, holder name, staff, staff name, staff member,
      driver, titular, propietario, persona,
      pertenece a, empleado, titulaire, propriétaire, personne, salarié, inhaber, besitzer,
      gehört zu, wer, mitarbeiter, titolare, intestatario, pessoa, dono, funcionário, владелец, чей,
      кому принадлежит, фио, сотрудник`,
    'name, first name, nombre, nom, prénom, vorname, nome, имя',
  ],
  notes: [
    'notes, note, notas, nota, notizen, notiz, заметки, примечание, примечания',
    `comments, comment, remarks, memo, comentarios, observaciones, remarques, commentaire,
      commentaires, observations, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar,
      commenti, observações, obs, комментарий`,
    'description, details, descripción, beschreibung, descrizione, descrição, описание',
  ],
  neverExpires: [
    `lifetime, is lifetime, lifetime warranty, never expires, de por vida, à vie, lebenslang,
      unbefristet, a vita, vitalícia, бессрочно`,
  ],
  renewsItself: [
    `renews itself, auto renew*, autorenew*, automatic renewal, renovación automática,
      tacite reconduction, renouvellement automatique, automatische verlängerung, tacito rinnovo,
      rinnovo automatico, renovação automática, автопродление`,
  ],
  archived: ['archived, archivado, archivé, archiviert, archiviato, arquivado, в архиве'],
  files: [
    `files, file, file name, filename, scan, attachment, archivo, fichier, datei, dateiname,
      allegato, arquivo, ficheiro, anexo, файл, скан`,
  ],
  reminders: ['reminders'],
  details: ['extra details'],
  record: ['vault record'],
} satisfies Record<string, Phrases[]>;

/** These say nothing about which date or number a column holds. */
export const SMALL_WORDS: Phrases = `date, dt, of, the, on, at, in, fecha, de, del, el, en, du, d, l, le,
  datum, am, der, des, data, di, il, da, do, em, дата, в`;

export const NEXT: Phrases = `next, new, próxim*, prochain*, nächst*, prossim*, следующ*`;

/** Without these, the name of an expiry column says what it is that expires. */
export const EXPIRY_WORDS: Phrases = `exp, expn, expir*, due, end, ends, ending, valid*, good, renew*,
  by, before, runs, out, deadline, current, terminat*, caduc*, venc*, vto, fin, vigencia, renova*,
  échéance, valable, jusqu, renouvel*, ablauf*, gültig*, fällig*, ende, enddatum, verlängerung, frist,
  scad*, fine, rinnovo, fim, término, prazo, срок, срока, действ*, оконч*, истека*, годен, продл*,
  document*, contract, policy, if, any, applicable, optional, contrat*, póliza, dokument*, vertrag*,
  polizza, apólice, документ*, договор*, полис*`;

/** Beside a word for expiry, these make it a past date, a reminder or an amount. */
export const NOT_AN_EXPIRY: Phrases = `last, previous, prev, prior, old, original, remind*, alert,
  notice, notif*, cancel*, amount, balance, total, price, cost, fee, km, miles, mileage, últim*,
  anterior, aviso, recordatorio, importe, precio, dernier, dernière, précédent*, rappel, montant,
  prix, letzte*, vorherige*, erinnerung, künd*, betrag, preis, precedente, promemoria, importo,
  prezzo, lembrete, valor, preço, последн*, предыдущ*, напом*, сумма, стоимость, км`;

/** Papers whose number is the document's own, beside those that reading knows. */
export const NUMBERED: Phrases = `passport, visa, pasaporte, passeport, reisepass, passaporto,
  passaporte, паспорт`;

/** What a column "Title" holds in a list of people. */
export const FORMS_OF_ADDRESS: Phrases = `mr, mrs, ms, miss, mx, dr, prof, sr, sra, m, mme, herr,
  frau, sig, dott`;

export const YES: Phrases = `yes, y, true, 1, x, ✓, sí, verdadero, oui, vrai, ja, wahr, vero, sim,
  verdadeiro, да, истина`;

export const NO: Phrases = 'no, n, false, 0, falso, non, faux, nein, falsch, não, нет, ложь';

/** What people write where there is no date. */
export const NO_DATE: Phrases = `n a, na, none, no, null, nil, never, lifetime, life, permanent, unlimited,
  indefinite*, ongoing, open ended, rolling, unknown, tbd, tbc, not applicable, nunca, permanente,
  indefinido, indefinida, n d, jamais, aucune, illimité*, à vie, nie, keine, kein ablauf,
  unbegrenzt, lebenslang, mai, nessuna, illimitata, a vita, indeterminado, vitalícia, нет, никогда`;

export const TOTAL: Phrases = `total, totals, grand total, subtotal, sum, suma, totaux, summe, gesamt,
  insgesamt, totale, soma, итого, всего`;

export const CATEGORY_NAMES: Record<DefaultCategory, Phrases> = {
  Identity: `identity, identification, id, ids, identidad, identité, identität, ausweis, ausweise,
    identità, identidade, личные документы, удостоверения`,
  Vehicle: `vehicle, vehicles, vehículo, vehículos, véhicule, véhicules, fahrzeug, fahrzeuge, veicolo,
    veicoli, veículo, veículos, транспорт, автомобиль`,
  Insurance: `insurance, insurances, seguro, seguros, assurance, assurances, versicherung,
    versicherungen, assicurazione, assicurazioni, страховка, страховки, страхование`,
  Warranty: `warranty, warranties, guarantee, garantía, garantías, garantie, garanties, garantien,
    garanzia, garanzie, гарантия, гарантии`,
  Contracts: `contract, contracts, contrato, contratos, contrat, contrats, vertrag, verträge,
    contratto, contratti, договор, договоры`,
  Finance: 'finance, finances, financial, finanzas, finanzen, finanze, finanças, финансы',
  Work: 'work, trabajo, travail, arbeit, lavoro, trabalho, работа',
  Other: `other, others, misc, miscellaneous, otro, otros, autre, autres, divers, sonstiges, andere,
    altro, outro, outros, другое, прочее`,
};
