import { INVENTORY_CSV_HEADERS } from '../export/inventoryCsvLabels';
import type { HeaderSynonyms } from '../tabular/table';

type InventoryField = keyof typeof INVENTORY_CSV_HEADERS;
type AmazonField = 'website' | 'productId' | 'unitTax' | 'lineDiscount' | 'lineTotal';

/** The fields of a ColumnMapping, and those that are identified only by their header. */
export type ColumnField = InventoryField | AmazonField | 'entryType';

/** "Item Serial Number" holds authenticity codes, and "Shipment Item Subtotal" repeats per row. */
export const AMAZON_SYNONYMS: HeaderSynonyms<ColumnField> = {
  name: ['Product Name', 'Title'],
  unitPrice: ['Unit Price', 'Purchase Price Per Unit'],
  quantity: ['Quantity', 'Original Quantity'],
  purchaseDate: ['Order Date'],
  currency: ['Currency'],
  transactionId: ['Order ID'],
  category: ['Category'],
  status: ['Order Status'],
  website: ['Website'],
  productId: ['ASIN', 'ASIN/ISBN'],
  unitTax: ['Unit Price Tax'],
  lineDiscount: ['Total Discounts'],
  lineTotal: ['Total Owed', 'Total Amount', 'Item Total'],
};

/** Homebox ("HB."), Sortly, English, German, French, Spanish, Italian and Dutch; specific first. */
const SYNONYM_LIST_BY_FIELD: Partial<Record<string, string>> = {
  name: `HB.name, Entry name, Item name, Product name, Asset name, Item, Items, Product, Title,
    Asset, Article, Object, Thing, What, Artikelname, Produktname, Bezeichnung, Artikelbezeichnung,
    Gegenstand, Artikel, Produkt, Nom, Nom du produit, Désignation, Produit, Objet, Libellé, Nombre,
    Artículo, Producto, Objeto, Nome, Articolo, Prodotto, Oggetto, Naam, Productnaam, Voorwerp,
    Item description, Description, Beschreibung, Descripción, Descrizione, Omschrijving`,
  unitPrice: `HB.purchase_price, Unit price, Unit cost, Price per unit, Cost each, Purchase price,
    Purchased price, Price paid, Purchase cost, Original cost, Item price, Price, Cost, Einzelpreis,
    Stückpreis, Kaufpreis, Anschaffungspreis, Preis, Kosten, Prix unitaire, Prix d'achat, Prix,
    Coût, Precio unitario, Precio de compra, Precio, Coste, Prezzo unitario, Prezzo di acquisto,
    Prezzo d'acquisto, Prezzo, Costo, Stukprijs, Aankoopprijs, Aanschafprijs, Prijs`,
  totalPrice: `Total price, Total cost, Line total, Item total, Amount paid, Paid, Total, Amount,
    Gesamtpreis, Betrag, Summe, Prix total, Montant, Precio total, Importe, Totale, Importo,
    Totaalprijs, Totaal, Bedrag`,
  quantity: `HB.quantity, Qty, Count, Units, Pieces, How many, Quantity lost, Menge, Anzahl, Stück,
    Stückzahl, Quantité, Qté, Cantidad, Unidades, Quantità, Qtà, Aantal, Hoeveelheid`,
  purchaseDate: `HB.purchase_date, HB.purchase_time, Purchased time, Date purchased, Purchased date,
    Date of purchase, Date bought, Date acquired, Purchased on, Bought on, Order date, Purchased,
    Bought, Acquired, Kaufdatum, Gekauft am, Anschaffungsdatum, Bestelldatum, Date d'achat,
    Acheté le, Date de commande, Fecha de compra, Fecha del pedido, Data di acquisto,
    Data d'acquisto, Data acquisto, Aankoopdatum, Aanschafdatum, Gekocht op, Date, When, Datum,
    Fecha, Data`,
  currency: 'Currency code, Währung, Devise, Moneda, Divisa, Valuta, Munteenheid',
  merchant: `HB.purchase_from, Purchase from, Purchased from, Purchased at, Bought at, Where bought,
    Where purchased, Place of purchase, Merchant, Store, Shop, Retailer, Vendor, Original vendor,
    Seller, Supplier, Händler, Geschäft, Gekauft bei, Verkäufer, Laden, Magasin, Vendeur, Boutique,
    Enseigne, Tienda, Vendedor, Comercio, Negozio, Venditore, Winkel, Verkoper, Gekocht bij`,
  transactionId: `Order ID, Order number, Order no, Order #, Receipt number, Receipt no,
    Invoice number, Invoice no, Bestellnummer, Rechnungsnummer, Numéro de commande, N° de commande,
    Numéro de facture, Número de pedido, Número de factura, Numero ordine, Numero d'ordine,
    Bestelnummer, Ordernummer, Factuurnummer`,
  category: 'Kategorie, Catégorie, Categoría, Type',
  room: `HB.location, Primary folder, Location, Area, Folder, Raum, Zimmer, Standort, Pièce,
    Emplacement, Habitación, Ubicación, Stanza, Posizione, Kamer, Ruimte, Locatie`,
  brand: `HB.manufacturer, Manufacturer, Brand or manufacturer, Make, Marke, Hersteller, Marque,
    Fabricant, Marca, Fabricante, Produttore, Merk, Fabrikant`,
  // Older Homebox templates misspell the header as "Mode Number".
  modelNumber: `HB.model_number, Mode number, Model no, Model, Modellnummer, Modell, Modèle, Modelo,
    Modello, Modelnummer, Typenummer`,
  serialNumber: `HB.serial_number, Serial no, Serial, S/N, Seriennummer, Numéro de série,
    N° de série, Numero di serie, Serienummer`,
  condition: 'Zustand, État, Condición, Condizione, Condizioni, Staat',
  warrantyEndDate: `HB.warranty_expires, Warranty expires, Warranty expiry, Warranty expiration,
    Warranty until, Warranty end, Warranty, Garantie bis, Fin de garantie, Garantie tot, Garantie,
    Garantía hasta, Garantía, Scadenza garanzia, Garanzia`,
  replacementCost: `Replacement cost, Replacement value, Cost to replace pre-tax, Neuwert,
    Wiederbeschaffungswert, Valeur de remplacement, Valor de reposición, Valore a nuovo,
    Nieuwwaarde`,
  description: 'HB.description, Details, Beschreibung, Descripción, Descrizione, Omschrijving',
  notes: `HB.notes, Note, Comments, Comment, Remarks, Notizen, Notiz, Bemerkung, Bemerkungen,
    Remarques, Commentaire, Notas, Observaciones, Commenti, Notities, Opmerkingen`,
  saleTotal: `HB.sold_price, Sold price, Verkauft für, Vendu pour, Vendido por, Venduto per,
    Verkocht voor`,
  saleDate: `HB.sold_date, HB.sold_time, Sold time, Sold date, Date sold, Sold on, Verkauft am,
    Verkaufsdatum, Date de vente, Fecha de venta, Data di vendita, Verkoopdatum`,
  buyerNote: 'HB.sold_to, Verkauft an, Vendu à, Vendido a, Venduto a, Verkocht aan',
} satisfies Partial<Record<InventoryField, string>>;

/** The CSV export's header is the preferred synonym of each field. */
export const GENERIC_SYNONYMS: HeaderSynonyms<ColumnField> = {
  ...Object.fromEntries(
    Object.entries(INVENTORY_CSV_HEADERS).map(([field, header]) => [
      field,
      [header, ...(SYNONYM_LIST_BY_FIELD[field]?.split(',') ?? [])],
    ]),
  ),
  entryType: ['Entry type'],
};
