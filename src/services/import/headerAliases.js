// What accounting packages and address books call each field, besides the app's own labels. Each
// field has comma-separated lists (English, Dutch, Portuguese), with the best name first.

/** For every type that has the field, after the type's own aliases. */
export const SHARED_ALIASES = {
  code: ['code, reference, ref, id', 'referentie, kenmerk', 'código, cód, referência'],
  name: ['name, title, description', 'naam, omschrijving', 'nome, designação, descrição'],
  categoryId: ['category, group', 'categorie, groep', 'categoria, grupo'],
  colorId: ['color, colour', 'kleur', 'cor'],
  email: [
    'email, email address, main email, primary email, work email, e-mail 1 - value, email 1, mail',
    'e-mailadres, mailadres',
    'endereço de e-mail, correio eletrónico',
  ],
  phone: [
    'phone, phone number, phone numbers, telephone, tel, main phone, business phone, work phone, primary phone, phone 1 - value, phone 1, mobile, mobile phone, mobile number',
    'telefoon, telefoonnummer, telefoonnr, telefoon op werk, mobiel, mobiele telefoon',
    'telefone, fone, telefone comercial, telemóvel, celular',
  ],
  taxCodeId: [
    'tax code, vat code, sales tax code, default tax code',
    'btw-code, btw-code verkoop',
    'código de imposto, código de iva, código iva',
  ],
  active: ['active, is active, enabled, active status', 'actief', 'ativo, activo, ativa'],
  deleted: ['deleted, is deleted', 'verwijderd', 'eliminado, excluído'],
};

const FIRST_NAMES = [
  'first name, given name, forename',
  'voornaam, roepnaam',
  'primeiro nome, nome próprio',
];
const LAST_NAMES = [
  'last name, surname, family name',
  'achternaam',
  'sobrenome, apelido, último nome',
];
const CATEGORY_ALIASES = {
  name: ['category, category name, group', 'categorie, groep', 'categoria, grupo'],
};
const START_TIMES = [
  'start, start time, from, from time, begin',
  'van, vanaf, begintijd, starttijd',
  'início, hora de início, de, das',
];
const END_TIMES = [
  'end, end time, to, to time, until',
  'tot, einde, eind, eindtijd',
  'fim, hora de fim, término, até',
];

export const ALIASES_BY_TYPE = {
  customer: {
    code: [
      'customer id, customer code, customer number, customer no, customer ref, client id, client code, client number, account reference, account ref, account code, account number, account no, debtor number',
      'klantnummer, klantnr, klantcode, debiteurnummer, debiteurennummer, debiteurnr, relatienummer, relatiecode',
      'código do cliente, código de cliente, código cliente, cód cliente, número de cliente, número do cliente, nº cliente',
    ],
    name: [
      'customer name, client name, customer, client, account name, company name, company, business name, organization name, organization 1 - name, organization, organisation, organisation name, display name',
      'klantnaam, bedrijfsnaam, relatienaam, naam, bedrijf, klant, debiteur, relatie, organisatie',
      'nome do cliente, razão social, nome da empresa, nome, cliente, empresa, nome fantasia',
      // A file without a company lists private customers.
      'contact name, full name',
    ],
    categoryId: [
      'customer type, customer group, customer category',
      'klantgroep, klantcategorie, debiteurengroep',
      'tipo de cliente, grupo de clientes',
    ],
    street: [
      'street, street address, address, address 1, address line 1, street 1, billing street, billing address, billing address line 1, business street, mailing street, PO address line 1, address 1 - street',
      'straat, straatnaam, adres, adresregel 1, factuuradres, straat en huisnummer',
      'rua, morada, endereço, logradouro',
    ],
    city: [
      'town, town/city, billing city, business city, mailing city, PO city, address 1 - city',
      'plaats, woonplaats, plaatsnaam, stad, vestigingsplaats',
      'cidade, localidade, município',
    ],
    state: [
      'region, province, county, state/province, state/region, billing state, business state, mailing state, PO region, address 1 - region',
      'provincie, regio, staat',
      'uf, distrito, estado, região',
    ],
    postalCode: [
      'zip, zip code, zip/postal code, billing zip, billing postal code, business postal code, mailing zip, PO postal code, address 1 - postal code',
      'postcode',
      'código postal, cód postal, cep',
    ],
    country: [
      'country/region, country code, billing country, business country/region, mailing country, PO country, address 1 - country',
      'land, landcode',
      'país',
    ],
    contactName: [
      'contact name, contact, primary contact, attention, attn, full name',
      'contactpersoon, t.a.v.',
      'pessoa de contacto, pessoa de contato, nome do contacto, nome do contato, contato, responsável',
    ],
    paymentTermId: [
      'payment terms, terms, credit terms',
      'betalingstermijn, betaaltermijn, betalingsconditie, betalingsvoorwaarde',
      'condição de pagamento, condições de pagamento, prazo de pagamento',
    ],
    vatNumber: [
      'vat no, vat id, vat registration number, vat reg no, tax number, tax id',
      'btw-nummer, btw-nr, btw-id, btw-identificatienummer',
      'nif, nipc, contribuinte, nº contribuinte, número de contribuinte, cnpj, cpf/cnpj, cnpj/cpf, cpf',
    ],
    notes: [
      'note, comments, comment, remarks, memo',
      'notities, notitie, opmerkingen, opmerking',
      'notas, observações, observação, obs',
    ],
  },
  customerCategory: CATEGORY_ALIASES,
  employee: {
    code: [
      'employee id, employee code, employee number, employee no, staff number, staff id, payroll number',
      'personeelsnummer, personeelsnr, medewerkernummer, werknemernummer',
      'matrícula, número de funcionário, nº funcionário, código do funcionário',
    ],
    firstName: [...FIRST_NAMES, 'nome'],
    lastName: LAST_NAMES,
    categoryId: ['employee category, department, team', 'afdeling', 'departamento, setor'],
    hourlyCost: [
      'cost per hour, cost rate, hourly rate, hourly wage',
      'uurkosten, kosten per uur, kostprijs per uur, uurloon, uurtarief',
      'custo por hora, custo hora, valor hora',
    ],
    startDate: [
      'hire date, date hired, date of hire, employment start date, date joined',
      'startdatum, datum in dienst, in dienst, begindatum',
      'data de início, data de admissão, admissão',
    ],
  },
  employeeCategory: CATEGORY_ALIASES,
  activity: {
    code: ['activity code, item code, sku', 'activiteitcode, artikelcode', 'código da atividade'],
    name: [
      'activity, activity name, item name, service, task',
      'activiteit, dienst',
      'atividade, serviço',
    ],
    defaultRateMinor: [
      'rate, hourly rate, price, unit price, sales price',
      'standaardtarief, tarief, uurtarief, prijs, verkoopprijs',
      'tarifa, preço, preço unitário, valor',
    ],
  },
  resource: {
    name: ['resource, resource name, asset name', 'middel', 'recurso'],
    kind: ['type, category', 'soort', 'tipo'],
    capacity: ['seats', 'capaciteit', 'capacidade, lotação'],
  },
  holiday: {
    name: ['holiday, holiday name, subject', 'feestdag, onderwerp', 'feriado, assunto'],
    date: ['holiday date, start date', 'datum, begindatum', 'data'],
    recurringYearly: ['yearly, recurring, annual', 'jaarlijks, elk jaar', 'anual, recorrente'],
  },
  breakTime: {
    name: ['break, break name', 'pauze', 'pausa, intervalo'],
    start: START_TIMES,
    end: END_TIMES,
    paid: ['is paid', 'betaald, doorbetaald', 'paga, pago, remunerada, remunerado'],
  },
  paymentTerm: {
    name: [
      'payment term, terms, term',
      'betalingstermijn, betalingsconditie',
      'condição de pagamento',
    ],
    daysDue: ['days, due days, net days', 'dagen, aantal dagen, termijn', 'dias, prazo'],
    discountPercent: ['discount percentage', 'korting, kortingspercentage', 'desconto'],
    discountDays: ['discount period', 'kortingsdagen, kortingstermijn', 'dias de desconto'],
  },
  taxCode: {
    code: ['tax code, vat code', 'btw-code', 'código de imposto, código de iva'],
    ratePercent: [
      'tax rate, vat rate, percent, percentage',
      'tarief, btw-tarief, btw-percentage',
      'taxa, alíquota, percentagem',
    ],
    description: ['name, tax name', 'omschrijving, naam', 'descrição, nome'],
  },
  raise: {
    name: ['raise, surcharge', 'toeslag', 'adicional, acréscimo'],
    appliesTo: ['when', 'geldt voor', 'aplica-se a'],
    type: ['kind', 'soort', 'tipo'],
    value: ['percentage', 'waarde', 'valor'],
    fromTime: START_TIMES,
    toTime: END_TIMES,
  },
  invoiceLayout: {
    name: ['layout, template', 'sjabloon', 'modelo'],
    paperSize: ['paper', 'papierformaat', 'tamanho do papel'],
    headerText: ['header', 'koptekst', 'cabeçalho'],
    footerText: ['footer', 'voettekst', 'rodapé'],
  },
  color: {
    name: ['color name, colour name, color, colour', 'kleurnaam, kleur', 'nome da cor, cor'],
    hex: [
      'hex code, hex value, color code, colour code',
      'kleurcode',
      'hexadecimal, código da cor',
    ],
  },
};

/** Columns that hold one field between them. Two or more `parts` are joined, in this order. */
export const COLUMN_GROUPS_BY_TYPE = {
  customer: [
    {
      header: 'full name',
      parts: [FIRST_NAMES.join(), 'middle name, tussenvoegsel, nome do meio', LAST_NAMES.join()],
    },
    { header: 'full name', parts: ['nome', 'sobrenome'] },
    { header: 'street', parts: ['house number', 'street, street name'] },
    { header: 'street', parts: ['straat, straatnaam, adres', 'huisnummer, huisnr', 'toevoeging'] },
    { header: 'street', parts: ['rua, logradouro, endereço', 'número', 'complemento'] },
  ],
  employee: [{ header: 'last name', parts: ['tussenvoegsel, voorvoegsel', 'achternaam'] }],
};
