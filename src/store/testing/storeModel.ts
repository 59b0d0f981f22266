import { calculateReferenceTotal } from '@/domain/testing/calculateReferenceTotal';

/** What the shopper expects the app to hold. Shares no code with the store. */
export class StoreModel {
  /** Newest first. */
  items = [];
  /** The last item list known to be saved and each one since. A restart must load one of them. */
  restorableLists = [[]];
  deletedItem = null;
  /** Purchase totals by month, newest first. */
  purchaseTotals = {};
  addOrder = new Map();

  setItems(items) {
    this.items = [...items].sort((a, b) => this.addOrder.get(b.id) - this.addOrder.get(a.id));
    this.restorableLists.push(this.items);
  }

  markSaved() {
    this.restorableLists = [this.items];
  }

  addItem(item) {
    this.addOrder.set(item.id, this.addOrder.size);
    this.setItems([...this.items, item]);
  }

  editItem(editedItem) {
    this.setItems(this.items.map((item) => (item.id === editedItem.id ? editedItem : item)));
  }

  deleteItem(deletedItem) {
    this.deletedItem = deletedItem;
    this.setItems(this.items.filter((item) => item !== deletedItem));
  }

  undoDeletion() {
    this.setItems([...this.items, this.deletedItem]);
    this.deletedItem = null;
  }

  replaceItems(items) {
    this.deletedItem = null;
    this.setItems(items);
  }

  recordPurchase(month) {
    this.purchaseTotals[month] = [this.calculateTotal(), ...this.listPurchaseTotals(month)];
    this.replaceItems([]);
    this.markSaved();
  }

  listPurchaseTotals(month) {
    return this.purchaseTotals[month] ?? [];
  }

  calculateTotal() {
    return calculateReferenceTotal({
      items: this.items,
      coupons: [],
      cartDiscount: null,
      discountRounding: 'ceil',
    });
  }
}
