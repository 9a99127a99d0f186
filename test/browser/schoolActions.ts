import CHAPTERS from "@/server/tierce/curriculum/book/chapters.json";

export async function openBook(app) {
  await app.openTab("school");
  await app.pressRow(new RegExp(`^${app.t("book:title")} .+ · `));
}

export async function openChapter(app, chapterKey) {
  await app.pressRow(CHAPTERS.find(({ key }) => key === chapterKey).title[app.language]);
}

export async function openSettings(app) {
  await app.openTab("school");
  await app.pressRow(app.t("settings:title"));
}
